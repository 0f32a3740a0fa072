package media_test

import (
	"bytes"
	"encoding/base64"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/draw"
	"image/gif"
	"image/jpeg"
	"image/png"
	"slices"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"

	"roundmate/server/internal/domain"
	"roundmate/server/internal/media"
)

// drawLeftHalf returns an image whose left half is foreground and whose right half is background.
func drawLeftHalf(width, height int, foreground, background color.Color) image.Image {
	picture := image.NewNRGBA(image.Rect(0, 0, width, height))
	draw.Draw(picture, picture.Rect, image.NewUniform(background), image.Point{}, draw.Src)
	draw.Draw(picture, image.Rect(0, 0, width/2, height), image.NewUniform(foreground), image.Point{}, draw.Src)
	return picture
}

func encodePNG(t testing.TB, picture image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, picture))
	return file.Bytes()
}

// encodeJPEGWithEXIF adds an orientation and a GPS directory that holds gpsText.
func encodeJPEGWithEXIF(t testing.TB, picture image.Image, orientation byte, gpsText string) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, picture, nil))
	exif := slices.Concat(
		[]byte("Exif\x00\x00MM\x00\x2a\x00\x00\x00\x08\x00\x02"),
		[]byte{0x01, 0x12, 0, 3, 0, 0, 0, 1, 0, orientation, 0, 0},                        // Orientation
		[]byte{0x88, 0x25, 0, 4, 0, 0, 0, 1, 0, 0, 0, 38, 0, 0, 0, 0},                     // GPSInfo
		[]byte{0, 1, 0, 0x1C, 0, 7, 0, 0, 0, byte(len(gpsText)), 0, 0, 0, 56, 0, 0, 0, 0}, // GPSAreaInformation
		[]byte(gpsText),
	)
	return slices.Concat(file.Bytes()[:2], []byte{0xFF, 0xE1, 0, byte(len(exif) + 2)}, exif, file.Bytes()[2:])
}

func convert(t *testing.T, content []byte, size domain.ImageSize) image.Image {
	t.Helper()
	files, err := media.Convert(t.Context(), content)
	require.NoError(t, err)
	picture, err := jpeg.Decode(bytes.NewReader(files[size]))
	require.NoError(t, err)
	return picture
}

func getLuminance(picture image.Image, x, y int) int {
	return int(color.GrayModel.Convert(picture.At(x, y)).(color.Gray).Y)
}

func TestConvertAppliesEXIFOrientation(t *testing.T) {
	picture := convert(t, encodeJPEGWithEXIF(t, drawLeftHalf(40, 30, color.Black, color.White), 6, ""), domain.ImageSizeFull)

	assert.Equal(t, image.Pt(30, 40), picture.Bounds().Size())
	assert.Less(t, getLuminance(picture, 15, 5), 20, "the left half becomes the top")
}

func TestConvertRemovesEXIF(t *testing.T) {
	files, err := media.Convert(t.Context(), encodeJPEGWithEXIF(t, drawLeftHalf(40, 30, color.Black, color.White), 1, "Home Street 1"))

	require.NoError(t, err)
	require.Len(t, files, 3)
	for _, content := range files {
		assert.NotContains(t, string(content), "Exif")
		assert.NotContains(t, string(content), "Home Street 1")
	}
}

func TestConvertKeepsTransparentLogoLegible(t *testing.T) {
	for _, foreground := range []color.Color{color.Black, color.White} {
		picture := convert(t, encodePNG(t, drawLeftHalf(40, 40, foreground, color.Transparent)), domain.ImageSizeThumbnail)

		contrast := getLuminance(picture, 35, 20) - getLuminance(picture, 5, 20)
		assert.Greater(t, max(contrast, -contrast), 200, "foreground %v", foreground)
	}
}

func TestConvertDoesNotEnlarge(t *testing.T) {
	content := encodePNG(t, drawLeftHalf(200, 200, color.Black, color.White))

	for _, size := range []domain.ImageSize{domain.ImageSizeThumbnail, domain.ImageSizeCard, domain.ImageSizeFull} {
		assert.Equal(t, image.Pt(200, 200), convert(t, content, size).Bounds().Size())
	}
}

func TestConvertKeepsOnePixelOfNarrowImage(t *testing.T) {
	picture := convert(t, encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 4096))), domain.ImageSizeThumbnail)

	assert.Equal(t, image.Pt(1, 256), picture.Bounds().Size())
}

func TestConvertAcceptsWebP(t *testing.T) {
	content, err := base64.StdEncoding.DecodeString("UklGRhoAAABXRUJQVlA4TA0AAAAvAAAAEAcQERGIiP4HAA==")
	require.NoError(t, err)

	assert.Equal(t, image.Pt(1, 1), convert(t, content, domain.ImageSizeFull).Bounds().Size())
}

func TestConvertKeepsBlackAndWhiteOfLossyWebP(t *testing.T) {
	for name, encoded := range map[string]string{
		"opaque":     "UklGRigAAABXRUJQVlA4IBwAAABQAQCdASoQABAAAMASJaQABHQAAP6D///0g8AA",
		"with alpha": "UklGRlgAAABXRUJQVlA4WAoAAAAQAAAADwAADwAAQUxQSBYAAAABDzD/ERFCTdsGTPiTztUBIaL/6U0AVlA4IBwAAABQAQCdASoQABAAAMASJaQABHQAAP6D///0g8AA",
	} {
		content, err := base64.StdEncoding.DecodeString(encoded)
		require.NoError(t, err)

		picture := convert(t, content, domain.ImageSizeFull)

		assert.InDelta(t, 0, getLuminance(picture, 2, 2), 3, name)
		assert.InDelta(t, 255, getLuminance(picture, 13, 2), 3, name)
	}
}

func TestConvertRejectsDeclaredDimensionsBeforeDecoding(t *testing.T) {
	content := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	binary.BigEndian.PutUint32(content[16:], 10000)
	binary.BigEndian.PutUint32(content[20:], 10000)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))

	_, err := media.Convert(t.Context(), content)

	assert.ErrorIs(t, err, domain.ErrImageDimensionsTooLarge)
}

func TestConvertLimitsJPEGScanCount(t *testing.T) {
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, image.NewGray(image.Rect(0, 0, 8, 8)), nil))
	scanStart, scanEnd := bytes.Index(file.Bytes(), []byte{0xFF, 0xDA}), file.Len()-2
	convertWithScans := func(scanCount int) error {
		scans := bytes.Repeat(file.Bytes()[scanStart:scanEnd], scanCount)
		_, err := media.Convert(t.Context(), slices.Concat(file.Bytes()[:scanStart], scans, file.Bytes()[scanEnd:]))
		return err
	}

	require.NoError(t, convertWithScans(100))
	assert.ErrorIs(t, convertWithScans(101), domain.ErrInvalidImage)
}

func TestConvertRejectsOtherFormatsAndTruncatedFiles(t *testing.T) {
	picture := drawLeftHalf(40, 40, color.Black, color.White)
	var animation bytes.Buffer
	require.NoError(t, gif.Encode(&animation, picture, nil))

	for name, content := range map[string][]byte{"empty": nil, "GIF": animation.Bytes(), "truncated": encodePNG(t, picture)[:50]} {
		_, err := media.Convert(t.Context(), content)
		assert.ErrorIs(t, err, domain.ErrInvalidImage, name)
	}
}

func BenchmarkConvert(b *testing.B) {
	content := encodeJPEGWithEXIF(b, drawLeftHalf(1600, 1200, color.Black, color.White), 1, "")
	for b.Loop() {
		_, err := media.Convert(b.Context(), content)
		require.NoError(b, err)
	}
}
