package config

import (
	"errors"
	"fmt"
	"reflect"
	"strings"

	"github.com/caarlos0/env/v11"
)

// parseEnvironment names the variable in a parse error, where the library names the Go field.
func parseEnvironment[T any](environment map[string]string) (T, error) {
	settings, err := env.ParseAsWithOptions[T](env.Options{Environment: environment})
	if parseError, ok := errors.AsType[env.ParseError](err); ok {
		field, _ := reflect.TypeFor[T]().FieldByName(parseError.Name)
		name, _, _ := strings.Cut(field.Tag.Get("env"), ",")
		return settings, fmt.Errorf("%s is invalid: %w", name, parseError.Err)
	}
	return settings, err
}
