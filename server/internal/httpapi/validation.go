package httpapi

import (
	"fmt"
	"io"
	"slices"
	"strings"

	"github.com/getkin/kin-openapi/openapi3filter"
	"github.com/getkin/kin-openapi/routers"
	"github.com/gin-gonic/gin"

	"reedwell/server/api"
	"reedwell/server/internal/apperror"
)

type routeKey struct{}

// resolveRoute stores the contract's description of the matched route, for getRoute.
func resolveRoute() gin.HandlerFunc {
	contract := api.Contract()
	toGinPattern := strings.NewReplacer("{", ":", "}", "")
	routes := map[string]*routers.Route{}
	for path, pathItem := range contract.Paths.Map() {
		for method, operation := range pathItem.Operations() {
			routes[method+" "+toGinPattern.Replace(path)] = &routers.Route{
				Spec: contract, Path: path, PathItem: pathItem, Method: method, Operation: operation,
			}
		}
	}
	return func(c *gin.Context) {
		c.Set(routeKey{}, routes[c.Request.Method+" "+c.FullPath()])
	}
}

func getRoute(c *gin.Context) *routers.Route {
	return c.MustGet(routeKey{}).(*routers.Route)
}

// validateParameters checks the path and the query against the contract, and adds its defaults.
// It avoids openapi3filter.ValidateRequest, which reads the whole body into memory.
func validateParameters(c *gin.Context) {
	pathParameters := map[string]string{}
	for _, parameter := range c.Params {
		pathParameters[parameter.Key] = parameter.Value
	}
	route := getRoute(c)
	input := &openapi3filter.RequestValidationInput{Request: c.Request, PathParams: pathParameters, Route: route}
	for _, parameter := range slices.Concat(route.PathItem.Parameters, route.Operation.Parameters) {
		if err := openapi3filter.ValidateParameter(c.Request.Context(), input, parameter.Value); err != nil {
			abortWithError(c, fmt.Errorf("%w: %s: %w", apperror.ErrInvalid, parameter.Value.Name, api.SummarizeViolation(err)))
			return
		}
	}
}

// bindJSON checks the body against the operation's schema and stores it in target. On failure it
// sends the error response and returns false.
func bindJSON(c *gin.Context, target any) bool {
	data, err := io.ReadAll(c.Request.Body)
	if err != nil {
		abortWithError(c, err)
		return false
	}
	schema := getRoute(c).Operation.RequestBody.Value.Content.Get(gin.MIMEJSON).Schema.Value
	if err := api.DecodeJSON(data, schema, target); err != nil {
		abortWithError(c, fmt.Errorf("%w: %w", apperror.ErrInvalid, err))
		return false
	}
	return true
}
