package validation

import (
	"errors"
	"fmt"
	"reflect"
	"regexp"
	"strings"
	"time"

	"github.com/go-playground/validator/v10"
	"github.com/go-playground/validator/v10/non-standard/validators"
	"github.com/oapi-codegen/nullable"

	"doorbook/server/internal/model"
)

// Timestamps outside these years come from a fault, and some cannot be encoded again.
const (
	minYear = 1970
	maxYear = 9000
)

var (
	e164Pattern   = regexp.MustCompile(`^\+[1-9][0-9]{3,19}$`)
	bodyValidator = newValidator()
)

// ValidateBody cleans the strings of the struct that body points to, then checks its `validate` tags.
func ValidateBody(body any) error {
	cleanValue(reflect.ValueOf(body), CleanLine)

	err := bodyValidator.Struct(body)
	fieldErrors, ok := errors.AsType[validator.ValidationErrors](err)
	if !ok {
		return err
	}
	fields := map[string]string{}
	var messages []string
	for _, fieldError := range fieldErrors {
		_, name, _ := strings.Cut(fieldError.Namespace(), ".")
		fields[name] = getFieldCode(fieldError)
		messages = append(messages, strings.TrimSpace(fmt.Sprintf("%s must satisfy %s %s", name, fieldError.Tag(), fieldError.Param())))
	}
	return model.NewValidationError(fields, strings.Join(messages, "; "))
}

func getFieldCode(fieldError validator.FieldError) string {
	switch tag := fieldError.Tag(); {
	case tag == "required" || tag == "notblank":
		return "required"
	case tag == "max" && fieldError.Kind() == reflect.String:
		return "too_long"
	case tag == "max" && fieldError.Kind() == reflect.Slice:
		return "too_many"
	case tag == "max" || tag == "min" || tag == "gtfield":
		return "out_of_range"
	default:
		return "invalid"
	}
}

func newValidator() *validator.Validate {
	validate := validator.New(validator.WithRequiredStructEnabled())
	validate.RegisterTagNameFunc(func(field reflect.StructField) string {
		name, _, _ := strings.Cut(field.Tag.Get("json"), ",")
		return name
	})
	validate.RegisterCustomTypeFunc(unwrapNullable[string], nullable.Nullable[string]{})
	validate.RegisterCustomTypeFunc(unwrapNullable[int], nullable.Nullable[int]{})

	for tag, rule := range map[string]validator.Func{
		"notblank": validators.NotBlank,
		"mailbox":  func(field validator.FieldLevel) bool { return IsEmail(field.Field().String()) },
		"phone":    func(field validator.FieldLevel) bool { return e164Pattern.MatchString(field.Field().String()) },
		"timestamp": func(field validator.FieldLevel) bool {
			year := field.Field().Interface().(time.Time).Year()
			return year >= minYear && year <= maxYear
		},
	} {
		if err := validate.RegisterValidation(tag, rule); err != nil {
			panic(err)
		}
	}
	return validate
}

// unwrapNullable returns the zero value for an absent or null field, which `omitempty` then skips.
func unwrapNullable[T any](field reflect.Value) any {
	value, _ := field.Interface().(nullable.Nullable[T]).Get()
	return value
}
