package apitest

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"net/http"
	"strings"
	"sync"
	"testing"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/getkin/kin-openapi/routers/gorillamux"
	"github.com/stretchr/testify/require"

	"roundmate/server"
	"roundmate/server/internal/domain"
)

// Response is a completely read HTTP response.
type Response struct {
	Status int
	Header http.Header
	Body   []byte

	t testing.TB
}

// Decode requires the status and returns the JSON body.
func Decode[T any](response *Response, status int) T {
	response.t.Helper()
	response.RequireStatus(status)
	var value T
	require.NoError(response.t, json.Unmarshal(response.Body, &value))
	return value
}

// RequireStatus stops the test unless the response has the status.
func (r *Response) RequireStatus(status int) {
	r.t.Helper()
	require.Equal(r.t, status, r.Status, "body: %.500s", r.Body)
}

// RequireError stops the test unless the response has the status and the error code.
func (r *Response) RequireError(status int, code domain.ErrorCode) {
	r.t.Helper()
	require.Equal(r.t, code, Decode[domain.ErrorBody](r, status).Code)
}

// RequireFields stops the test unless the response is a validation error of exactly these fields.
func (r *Response) RequireFields(expected domain.FieldErrors) {
	r.t.Helper()
	r.RequireError(http.StatusBadRequest, domain.ErrorCodeValidationFailed)
	require.Equal(r.t, expected, Decode[struct{ Fields domain.FieldErrors }](r, http.StatusBadRequest).Fields)
}

var loadContractRouter = sync.OnceValues(func() (routers.Router, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, err
	}
	return gorillamux.NewRouter(contract)
})

func (r *Response) validate(request *http.Request) error {
	router, err := loadContractRouter()
	if err != nil {
		return err
	}
	route, _, err := router.FindRoute(request)
	if _, isUnknownRoute := errors.AsType[*routers.RouteError](err); isUnknownRoute && r.Status == http.StatusNotFound {
		return nil
	}
	if err != nil {
		return err
	}
	return openapi3filter.ValidateResponse(request.Context(), &openapi3filter.ResponseValidationInput{
		RequestValidationInput: &openapi3filter.RequestValidationInput{Request: request, Route: route},
		Status:                 r.Status,
		Header:                 r.Header,
		Body:                   io.NopCloser(bytes.NewReader(r.Body)),
		Options: &openapi3filter.Options{
			IncludeResponseStatus: true,
			ExcludeResponseBody:   strings.HasPrefix(r.Header.Get("Content-Type"), "image/"),
		},
	})
}
