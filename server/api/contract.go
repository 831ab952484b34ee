// Package api holds the OpenAPI contract, and checks input against its schemas.
package api

import (
	_ "embed"
	"encoding/json"
	"errors"
	"fmt"
	"strings"
	"sync"

	"github.com/getkin/kin-openapi/openapi3"
)

//go:embed openapi.yaml
var document []byte

// Contract returns the parsed OpenAPI document. Callers must not modify it.
var Contract = sync.OnceValue(func() *openapi3.T {
	contract, err := openapi3.NewLoader().LoadFromData(document)
	if err != nil {
		panic(fmt.Errorf("parse embedded openapi.yaml: %w", err))
	}
	return contract
})

// Schema returns the component schema with the given name. It panics if there is none.
func Schema(name string) *openapi3.Schema {
	return Contract().Components.Schemas[name].Value
}

// DecodeJSON validates data against schema and stores it in target. The error describes the first
// violation, and is safe to return to the client.
func DecodeJSON(data []byte, schema *openapi3.Schema, target any) error {
	var value any
	if err := json.Unmarshal(data, &value); err != nil {
		return fmt.Errorf("malformed JSON: %w", err)
	}
	if err := schema.VisitJSON(value); err != nil {
		return SummarizeViolation(err)
	}
	normalized, err := json.Marshal(normalizeValue(value, schema))
	if err != nil {
		return err
	}
	return json.Unmarshal(normalized, target)
}

// SummarizeViolation reduces a schema error to its field and reason. The library's own message
// includes the whole schema and value.
func SummarizeViolation(err error) error {
	violation, ok := errors.AsType[*openapi3.SchemaError](err)
	if !ok {
		return err
	}
	if path := violation.JSONPointer(); len(path) > 0 {
		return fmt.Errorf("%s: %s", strings.Join(path, "."), violation.Reason)
	}
	return errors.New(violation.Reason)
}

// normalizeValue prepares a value that matches schema for storage. It replaces U+0000, which
// PostgreSQL refuses, and drops unknown properties, which encoding/json would otherwise assign,
// unvalidated, to a field whose name differs only in case.
func normalizeValue(value any, schema *openapi3.Schema) any {
	switch value := value.(type) {
	case string:
		return strings.ReplaceAll(value, "\x00", "\uFFFD")
	case []any:
		for index, item := range value {
			value[index] = normalizeValue(item, schema.Items.Value)
		}
	case map[string]any:
		for name, property := range value {
			if propertySchema, ok := schema.Properties[name]; ok {
				value[name] = normalizeValue(property, propertySchema.Value)
			} else {
				delete(value, name)
			}
		}
	}
	return value
}
