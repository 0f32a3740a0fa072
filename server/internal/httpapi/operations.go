package httpapi

import (
	"fmt"
	"strings"

	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"roundmate/server"
)

// operation is the entry of openapi.yaml for one route.
type operation struct {
	*routers.Route
}

// operationIndex maps a method and a Gin path, such as "GET /media/:id", to its operation.
type operationIndex map[string]operation

func loadOperations() (operationIndex, error) {
	contract, err := server.LoadContract()
	if err != nil {
		return nil, fmt.Errorf("parse openapi.yaml: %w", err)
	}
	toGinPath := strings.NewReplacer("{", ":", "}", "")
	operations := operationIndex{}
	for path, item := range contract.Paths.Map() {
		for method, definition := range item.Operations() {
			operations[method+" "+toGinPath.Replace(path)] = operation{
				&routers.Route{Spec: contract, Path: path, PathItem: item, Method: method, Operation: definition},
			}
		}
	}
	return operations, nil
}

func (index operationIndex) find(c *gin.Context) operation {
	return index[c.Request.Method+" "+c.FullPath()]
}

func (o operation) isPublic() bool {
	return o.Operation.Security != nil && len(*o.Operation.Security) == 0
}

func (o operation) accepts(contentType string) bool {
	body := o.Operation.RequestBody
	return body != nil && body.Value.Content[contentType] != nil
}
