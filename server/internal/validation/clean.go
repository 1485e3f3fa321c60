package validation

import "reflect"

// cleaners maps the value of a field's `text` tag to its cleaning function.
var cleaners = map[string]func(string) string{
	"":          CleanLine,
	"multiline": CleanMultiline,
	"email":     CleanEmail,
	"raw":       func(text string) string { return text },
}

// cleanValue cleans, in place, every string that the settable value reaches. It skips interface values.
func cleanValue(value reflect.Value, clean func(string) string) {
	switch value.Kind() {
	case reflect.String:
		value.SetString(clean(value.String()))
	case reflect.Pointer:
		cleanValue(value.Elem(), clean)
	case reflect.Slice:
		for index := range value.Len() {
			cleanValue(value.Index(index), clean)
		}
	case reflect.Map: // nullable.Nullable is a map.
		if value.Type().Elem().Kind() == reflect.String {
			for key, element := range value.Seq2() {
				value.SetMapIndex(key, reflect.ValueOf(clean(element.String())))
			}
		}
	case reflect.Struct:
		for index := range value.NumField() {
			if field := value.Type().Field(index); field.IsExported() {
				cleanValue(value.Field(index), cleaners[field.Tag.Get("text")])
			}
		}
	default:
	}
}
