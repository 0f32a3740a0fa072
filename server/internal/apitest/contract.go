package apitest

import (
	"cmp"
	"slices"
	"strings"
	"testing"

	"github.com/getkin/kin-openapi/openapi3"
	"github.com/google/uuid"
	"github.com/stretchr/testify/require"

	"roundmate/server"
)

// Operation is an entry of openapi.yaml, for tests that must cover every endpoint.
type Operation struct {
	ID       string
	Method   string
	Path     string
	IsPublic bool

	bodySchema *openapi3.Schema
}

// ListOperations returns every operation of openapi.yaml, by id.
func ListOperations(t testing.TB) []Operation {
	t.Helper()
	contract, err := server.LoadContract()
	require.NoError(t, err)
	var operations []Operation
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			operation := Operation{ID: definition.OperationID, Method: method, Path: path, IsPublic: definition.Security != nil}
			if body := definition.RequestBody; body != nil && body.Value.Content["application/json"] != nil {
				operation.bodySchema = body.Value.Content["application/json"].Schema.Value
			}
			operations = append(operations, operation)
		}
	}
	slices.SortFunc(operations, func(a, b Operation) int { return cmp.Compare(a.ID, b.ID) })
	return operations
}

// BuildBody returns a JSON body that has text in every free-text field and id in every id field,
// and the paths of the free-text fields. The body is nil for an operation without one.
func (o Operation) BuildBody(text string, id uuid.UUID) (body any, textPaths []string) {
	var build func(schema *openapi3.Schema, path string) any
	build = func(schema *openapi3.Schema, path string) any {
		switch {
		case len(schema.AllOf) > 0:
			return build(schema.AllOf[0].Value, path)
		case len(schema.Enum) > 0:
			return schema.Enum[0]
		case schema.Format == "uuid":
			return id
		case schema.Type.Is("string"):
			textPaths = append(textPaths, strings.TrimPrefix(path, "."))
			return text
		case schema.Type.Is("array"):
			return []any{build(schema.Items.Value, path+".0")}
		case schema.Type.Is("object"):
			object := map[string]any{}
			for name, property := range schema.Properties {
				object[name] = build(property.Value, path+"."+name)
			}
			return object
		case schema.Type.Is("boolean"):
			return true
		default:
			return 1
		}
	}
	if o.bodySchema != nil {
		body = build(o.bodySchema, "")
	}
	return body, textPaths
}
