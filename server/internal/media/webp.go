package media

import (
	"image"
	"math"

	_ "golang.org/x/image/webp" // Registers the decoder.
)

// expandWebPRange converts the samples of a lossy WebP image from the limited range of BT.601 to
// the full range that package image assumes. Without it, white becomes grey.
func expandWebPRange(picture image.Image) {
	switch picture := picture.(type) {
	case *image.NYCbCrA:
		expandWebPRange(&picture.YCbCr)
	case *image.YCbCr:
		rescaleSamples(picture.Y, 16, 0, 255.0/219)
		rescaleSamples(picture.Cb, 128, 128, 255.0/224)
		rescaleSamples(picture.Cr, 128, 128, 255.0/224)
	}
}

func rescaleSamples(samples []uint8, sourceOrigin, targetOrigin, factor float64) {
	for index, sample := range samples {
		samples[index] = uint8(min(max(math.Round((float64(sample)-sourceOrigin)*factor+targetOrigin), 0), math.MaxUint8))
	}
}
