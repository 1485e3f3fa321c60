package model_test

import (
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"doorbook/server/internal/model"
)

func FuzzParseCursor(f *testing.F) {
	for _, seed := range []string{
		"", "7.5.1a2b3c4d", "5.7.1a2b3c4d", "-1.-1.a", "+1.1.a", "01.1.a", "1.1.", "1.1.a b", "1.1.a\n", "1.1.\x00", "1.1.\xff",
		"99999999999999999999.1.a", "2027-01-10T19:30:00Z",
	} {
		f.Add(seed)
	}
	f.Fuzz(func(t *testing.T, text string) {
		cursor, err := model.ParseCursor(text)

		switch {
		case err != nil:
			require.ErrorContains(t, err, "validation_failed")
		case text == "":
			assert.Zero(t, cursor)
		default:
			assert.Equal(t, text, cursor.String())
			assert.True(t, cursor.Epoch != "" && cursor.PagedVersion >= 0 && cursor.PagedVersion <= cursor.Version)
		}
	})
}

func TestParseCursorReadsEveryCursorThatTheServerWrites(t *testing.T) {
	t.Parallel()
	rapid.Check(t, func(t *rapid.T) {
		expected := model.Cursor{Epoch: rapid.StringMatching(`[0-9a-z]{8}`).Draw(t, "epoch"), Version: rapid.Int64Min(0).Draw(t, "version")}
		expected.PagedVersion = rapid.Int64Range(0, expected.Version).Draw(t, "pagedVersion")

		cursor, err := model.ParseCursor(expected.String())

		require.NoError(t, err)
		assert.Equal(t, expected, cursor)
	})
}
