// Package validation cleans and checks input at the HTTP boundary, for the API and the web forms.
package validation

import (
	"regexp"
	"strings"
	"unicode"
)

// invisibleCharacters arrive with pasted text: soft hyphen, zero-width space, direction marks and BOM.
var invisibleCharacters = &unicode.RangeTable{R16: []unicode.Range16{
	{Lo: 0x00AD, Hi: 0x00AD, Stride: 1},
	{Lo: 0x200B, Hi: 0x200B, Stride: 1},
	{Lo: 0x200E, Hi: 0x200F, Stride: 1},
	{Lo: 0x202A, Hi: 0x202E, Stride: 1},
	{Lo: 0x2060, Hi: 0x2069, Stride: 1},
	{Lo: 0xFEFF, Hi: 0xFEFF, Stride: 1},
}}

var (
	lineBreakReplacer = strings.NewReplacer("\r\n", "\n", "\r", "\n", "\u2028", "\n", "\u2029", "\n", "\t", " ")
	emailPattern      = regexp.MustCompile(
		"^[a-z0-9!#$%&'*+/=?^_`{|}~-]+(\\.[a-z0-9!#$%&'*+/=?^_`{|}~-]+)*@([a-z0-9]([a-z0-9-]*[a-z0-9])?\\.)+[a-z][a-z0-9-]*[a-z0-9]$")
)

// CleanMultiline trims text and drops control and invisible characters. Line breaks become "\n".
func CleanMultiline(text string) string {
	return strings.TrimSpace(strings.Map(func(character rune) rune {
		if character != '\n' && (unicode.IsControl(character) || unicode.Is(invisibleCharacters, character)) {
			return -1
		}
		return character
	}, lineBreakReplacer.Replace(text)))
}

// CleanLine is CleanMultiline with each line break replaced by a space.
func CleanLine(text string) string {
	return strings.ReplaceAll(CleanMultiline(text), "\n", " ")
}

// CleanEmail is CleanLine in lower case, with the apostrophe that smart punctuation replaces restored.
func CleanEmail(text string) string {
	return strings.ReplaceAll(strings.ToLower(CleanLine(text)), "’", "'")
}

// IsEmail reports whether the result of CleanEmail is one deliverable address.
func IsEmail(address string) bool {
	return emailPattern.MatchString(address)
}
