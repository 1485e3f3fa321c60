// Package model holds the records, their status rules, the plan limits and the error type.
package model

import (
	"errors"
	"fmt"
)

// ErrorKind classifies an Error. The transport layer maps each kind to one HTTP status.
type ErrorKind int

// The error kinds.
const (
	KindMalformed ErrorKind = iota + 1
	KindUnauthenticated
	KindPaymentRequired
	KindForbidden
	KindNotFound
	KindConflict
	KindGone
	KindTooLarge
	KindInvalid
	KindRateLimited
	KindUnavailable
	KindInternal
)

// Error is a failure that the client can act on. Its message must hold no personal data.
type Error struct {
	Kind    ErrorKind         `json:"-"`
	Code    string            `json:"code"`
	Message string            `json:"message"`
	Fields  map[string]string `json:"fields,omitempty"`
}

// Errors that several resources share.
var (
	ErrUnauthenticated = NewError(KindUnauthenticated, "unauthenticated", "the token is missing, expired or revoked")
	ErrPremiumRequired = NewError(KindPaymentRequired, "premium_required", "the operation requires the premium plan")
	ErrNotFound        = NewError(KindNotFound, "not_found", "the record does not exist")
	ErrDeleted         = NewError(KindGone, "record_deleted", "the record was deleted")
	ErrParentDeleted   = NewError(KindGone, "parent_deleted", "the referenced listing or open house was deleted")
)

// NewError returns an Error with a formatted message.
func NewError(kind ErrorKind, code, format string, args ...any) *Error {
	return &Error{Kind: kind, Code: code, Message: fmt.Sprintf(format, args...)}
}

// NewFieldError returns a validation error for one field.
func NewFieldError(field, fieldCode, format string, args ...any) *Error {
	return NewValidationError(map[string]string{field: fieldCode}, fmt.Sprintf(format, args...))
}

// NewValidationError returns a validation error in which fields maps each field name to a code.
func NewValidationError(fields map[string]string, message string) *Error {
	return &Error{Kind: KindInvalid, Code: "validation_failed", Message: message, Fields: fields}
}

func (e *Error) Error() string {
	return e.Code + ": " + e.Message
}

// Is matches errors by code.
func (e *Error) Is(target error) bool {
	other, ok := target.(*Error)
	return ok && other.Code == e.Code
}

// IsMissing reports whether err means that a record never existed or was deleted.
func IsMissing(err error) bool {
	return errors.Is(err, ErrNotFound) || errors.Is(err, ErrDeleted)
}
