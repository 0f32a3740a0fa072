package notice

import (
	"reflect"
	"regexp"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server"
	"roundmate/server/internal/domain"
)

func TestEveryLanguageHasEveryTextWithTheSamePlaceholders(t *testing.T) {
	contract, err := server.LoadContract()
	require.NoError(t, err)
	placeholder := regexp.MustCompile(`%.`)

	for _, language := range contract.Components.Schemas["Language"].Value.Enum {
		for field, value := range reflect.ValueOf(GetTexts(domain.Language(language.(string)))).Fields() {
			englishText := reflect.ValueOf(english).FieldByName(field.Name).String()

			assert.NotEmpty(t, value.String(), "%s.%s", language, field.Name)
			assert.Equal(t, placeholder.FindAllString(englishText, -1), placeholder.FindAllString(value.String(), -1), "%s.%s", language, field.Name)
		}
	}
}
