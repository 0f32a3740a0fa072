package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"strconv"
	"strings"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"roundmate/server/internal/domain"
)

type normalizer interface {
	Normalize() error
}

// bodyNormalizers holds the field rules by operationId. A request that violates the schema never
// reaches its service, so they run here to complete the list of invalid fields.
var bodyNormalizers = map[string]func() normalizer{
	"signUp":               func() normalizer { return &domain.SignUpInput{} },
	"changePassword":       func() normalizer { return &domain.PasswordChange{} },
	"confirmPasswordReset": func() normalizer { return &domain.PasswordResetConfirmation{} },
	"putDeviceToken":       func() normalizer { return &domain.DeviceTokenInput{} },
	"putProfile":           func() normalizer { return &domain.ProfileInput{} },
	"createReport":         func() normalizer { return &domain.ReportInput{} },
	"putFilter":            func() normalizer { return &domain.FilterInput{} },
}

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)),
}

// validatedBody makes the generated handler bind the validated value. Decoding the bytes again
// would match field names in any letter case, and so accept fields that the schema did not check.
type validatedBody struct {
	io.ReadCloser
	value any
}

func (b validatedBody) ValidatedValue() any { return b.value }

// validateRequest checks the parameters and the JSON body against openapi.yaml, and sets the
// default of each omitted parameter.
func validateRequest(operations operationIndex) gin.HandlerFunc {
	return func(c *gin.Context) {
		operation, fields := operations.find(c), domain.FieldErrors{}
		err := validateParameters(c, operation, fields)
		if err == nil && operation.accepts(gin.MIMEJSON) {
			err = validateBody(c, operation, fields)
		}
		if err == nil {
			err = fields.Err()
		}
		if err != nil {
			writeError(c, err)
		}
	}
}

func validateParameters(c *gin.Context, operation operation, fields domain.FieldErrors) error {
	input := &openapi3filter.RequestValidationInput{
		Request:    c.Request,
		Route:      operation.Route,
		PathParams: map[string]string{},
		Options:    &openapi3filter.Options{SchemaValidationOptions: schemaOptions},
	}
	for _, reference := range operation.Operation.Parameters {
		parameter := reference.Value
		if parameter.In == openapi3.ParameterInPath {
			value := c.Param(parameter.Name)
			if !domain.IsStorableText(value) || parameter.Schema.Value.VisitJSON(value, schemaOptions...) != nil {
				return domain.ErrNotFound
			}
			continue
		}
		if !domain.IsStorableText(c.Request.URL.Query().Get(parameter.Name)) {
			fields.Add(parameter.Name, domain.FieldErrorCodeInvalidCharacter)
		}
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter); err != nil {
			fields.Add(parameter.Name, classifySchemaError(err))
		}
	}
	return nil
}

func validateBody(c *gin.Context, operation operation, fields domain.FieldErrors) error {
	body, err := io.ReadAll(c.Request.Body)
	if err != nil {
		return classifyDecodingError(err)
	}
	var object map[string]any
	if err := json.Unmarshal(body, &object); err != nil || object == nil {
		return classifyDecodingError(errors.New("the body is not a JSON object"))
	}
	c.Request.Body = validatedBody{ReadCloser: io.NopCloser(bytes.NewReader(body)), value: object}

	schema := operation.Operation.RequestBody.Value.Content[gin.MIMEJSON].Schema.Value
	addSchemaErrors(fields, schema.VisitJSON(object, schemaOptions...))
	addCharacterErrors(fields, "", object)
	if newInput, exists := bodyNormalizers[operation.Operation.OperationID]; exists && len(fields) > 0 {
		input := newInput()
		_ = json.Unmarshal(body, input) // Skips the values of a wrong type, which fields already lists.
		if coded, ok := errors.AsType[*domain.CodedError](input.Normalize()); ok {
			for path, code := range coded.Fields {
				fields.Add(path, code)
			}
		}
	}
	return nil
}

func addSchemaErrors(fields domain.FieldErrors, err error) {
	if list, ok := err.(openapi3.MultiError); ok { //nolint:errorlint // MultiError.As would match a nested list only.
		for _, item := range list {
			addSchemaErrors(fields, item)
		}
	} else if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		fields.Add(strings.Join(schemaError.JSONPointer(), "."), classifySchemaError(schemaError))
	}
}

func classifySchemaError(err error) domain.FieldErrorCode {
	if schemaError, ok := errors.AsType[*openapi3.SchemaError](err); ok {
		switch schemaError.SchemaField {
		case "required", "nullable":
			return domain.FieldErrorCodeRequired
		case "minimum", "maximum":
			return domain.FieldErrorCodeOutOfRange
		}
	}
	return domain.FieldErrorCodeInvalid
}

// addCharacterErrors reports each string of a decoded JSON value that PostgreSQL would reject.
func addCharacterErrors(fields domain.FieldErrors, path string, value any) {
	switch value := value.(type) {
	case string:
		if !domain.IsStorableText(value) {
			fields.Add(strings.TrimPrefix(path, "."), domain.FieldErrorCodeInvalidCharacter)
		}
	case []any:
		for index, item := range value {
			addCharacterErrors(fields, path+"."+strconv.Itoa(index), item)
		}
	case map[string]any:
		for name, item := range value {
			addCharacterErrors(fields, path+"."+name, item)
		}
	}
}
