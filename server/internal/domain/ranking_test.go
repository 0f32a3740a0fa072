package domain_test

import (
	"encoding/base64"
	"testing"

	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
)

func FuzzParseRankingCursor(f *testing.F) {
	for _, content := range []string{
		`{"score":75,"createdAt":"2026-01-02T03:04:05.678Z","profileId":"8ae44039-7ad8-48e3-b415-8b29ea5c01da"}`,
		`{"score":0,"createdAt":"0000-01-01T00:00:00+23:59","profileId":"8ae440397ad848e3b4158b29ea5c01da"}`,
		`{"score":101}`, `{"score":1e99}`, `null`, `[]`, ``,
	} {
		f.Add(content)
	}
	f.Fuzz(func(t *testing.T, content string) {
		for _, cursor := range []string{content, base64.RawURLEncoding.EncodeToString([]byte(content))} {
			position, err := domain.ParseRankingCursor(&cursor)
			if err != nil {
				require.Equal(t, domain.NewFieldError("cursor", domain.FieldErrorCodeInvalid), err)
				continue
			}
			require.True(t, position.Score >= 0 && position.Score <= 100, "score %d", position.Score)
			position.CreatedAt = position.CreatedAt.UTC()
			if encoded, err := domain.EncodeCursor(position); err == nil {
				decoded, err := domain.ParseRankingCursor(&encoded)
				require.NoError(t, err)
				require.Equal(t, position, decoded)
			}
		}
	})
}
