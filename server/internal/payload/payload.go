// Package payload holds the request and response bodies that are generated from openapi.yaml.
package payload

import "github.com/oapi-codegen/nullable"

//go:generate go tool oapi-codegen -config oapi-codegen.yaml ../../openapi.yaml

// ApplyOptional copies value to target when the request contained the field.
func ApplyOptional[T any](target, value *T) {
	if value != nil {
		*target = *value
	}
}

// ApplyNullable copies value to target when the request contained the field. Null sets the zero value.
func ApplyNullable[T any](target *T, value nullable.Nullable[T]) {
	if value.IsSpecified() {
		*target, _ = value.Get()
	}
}
