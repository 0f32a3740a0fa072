package httpapi

import (
	"errors"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/gin-gonic/gin"

	"roundmate/server/internal/domain"
)

var schemaOptions = []openapi3.SchemaValidationOption{
	openapi3.MultiErrors(),
	openapi3.WithStringFormatValidator("uuid", openapi3.NewRegexpFormatValidator(`^(?i)[0-9a-f]{8}(-[0-9a-f]{4}){3}-[0-9a-f]{12}$`)),
}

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
