package realtime

import (
	"testing"
	"unicode/utf8"

	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
)

func FuzzParseClientFrame(f *testing.F) {
	for _, seed := range []string{
		`{"type":"message.send","data":{"matchId":"a_b","text":" Hello \ud83d\ude80","clientId":"1"}}`,
		`{"type":"message.send","data":{"text":"\u0000\ud83d","clientId":"\udc00"}}`,
		`{"type":"message.send","data":null}`,
		`{"type":"message.read","data":{"matchId":"a_b","sequenceNumber":3}}`,
		`{"type":"message.read","data":{"sequenceNumber":1e99}}`,
		`{"type":null}`,
		"[\xff",
	} {
		f.Add([]byte(seed))
	}
	f.Fuzz(func(t *testing.T, content []byte) {
		frame, err := parseClientFrame(content)
		require.True(t, utf8.ValidString(frame.getClientID()), "a rejection must be valid text")
		if err != nil {
			return
		}
		require.NotEqual(t, frame.send == nil, frame.read == nil, "exactly one field must be set")

		encoded := encodeServerFrame(frameMessageRead, frame.read)
		if frame.send != nil {
			encoded = encodeServerFrame(frameMessageSend, frame.send)
		}
		reparsed, err := parseClientFrame(encoded)
		require.NoError(t, err)
		require.Equal(t, frame, reparsed)

		if frame.send != nil && frame.send.Normalize() == nil {
			require.True(t, domain.IsStorableText(frame.send.Text+frame.send.ClientID))
		}
	})
}
