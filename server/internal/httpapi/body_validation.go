package httpapi

import (
	"bytes"
	"encoding/json"
	"errors"
	"io"
	"strconv"
	"strings"
	"unicode/utf8"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/gin-gonic/gin"

	"roundmate/server/internal/domain"
)

// listMaxLength exceeds the limit of every list. It bounds the number of errors in one response.
const listMaxLength = 100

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

// validateBody replaces the body with the value that it has validated. The generated handler
// matches field names in any letter case, so the original could carry fields past the schema.
func validateBody(c *gin.Context, operation operation, fields domain.FieldErrors) error {
	object, err := readJSONObject(c.Request.Body)
	if err != nil {
		return classifyDecodingError(err)
	}
	schema := operation.Operation.RequestBody.Value.Content[gin.MIMEJSON].Schema.Value
	value := sanitizeValue(fields, "", schema, object)
	addSchemaErrors(fields, schema.VisitJSON(value, schemaOptions...))
	body, err := json.Marshal(value)
	if err != nil {
		return err
	}
	c.Request.Body = io.NopCloser(bytes.NewReader(body))
	if newInput, exists := bodyNormalizers[operation.Operation.OperationID]; exists && len(fields) > 0 {
		addRuleErrors(fields, body, newInput())
	}
	return nil
}

func readJSONObject(body io.Reader) (map[string]any, error) {
	content, err := io.ReadAll(body)
	if err != nil {
		return nil, err
	}
	// The decoder would replace each invalid byte with U+FFFD.
	if !utf8.Valid(content) {
		return nil, errors.New("the body is not valid UTF-8")
	}
	var object map[string]any
	if err := json.Unmarshal(content, &object); err != nil || object == nil {
		return nil, errors.New("the body is not a JSON object")
	}
	return object, nil
}

// sanitizeValue returns value without the object members that are null or that schema does not
// declare. It reports each string that PostgreSQL would reject, and each oversized list.
func sanitizeValue(fields domain.FieldErrors, path string, schema *openapi3.Schema, value any) any {
	switch value := value.(type) {
	case string:
		if !domain.IsStorableText(value) {
			fields.Add(path, domain.FieldErrorCodeInvalidCharacter)
		}
	case []any:
		if schema.Items == nil {
			break
		}
		if len(value) > listMaxLength {
			fields.Add(path, domain.FieldErrorCodeTooMany)
			return []any{}
		}
		for index, item := range value {
			value[index] = sanitizeValue(fields, joinFieldPath(path, strconv.Itoa(index)), schema.Items.Value, item)
		}
	case map[string]any:
		declared := map[string]any{}
		for name, property := range schema.Properties {
			if value[name] != nil {
				declared[name] = sanitizeValue(fields, joinFieldPath(path, name), property.Value, value[name])
			}
		}
		return declared
	}
	return value
}

func joinFieldPath(parent, name string) string {
	return strings.TrimPrefix(parent+"."+name, ".")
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

func addRuleErrors(fields domain.FieldErrors, body []byte, input normalizer) {
	_ = json.Unmarshal(body, input) // Skips the values of a wrong type, which fields already lists.
	if coded, ok := errors.AsType[*domain.CodedError](input.Normalize()); ok {
		for path, code := range coded.Fields {
			fields.Add(path, code)
		}
	}
}
