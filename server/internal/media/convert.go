package media

import (
	"bytes"
	"context"
	"image"
	"image/color"
	"image/draw"
	"image/jpeg"
	"net/http"
	"runtime"
	"slices"

	"github.com/disintegration/imaging"
	"golang.org/x/sync/semaphore"

	"roundmate/server/internal/domain"
)

// ContentType is the format of every converted image.
const ContentType = "image/jpeg"

const (
	// sourceMaxEdgePixels admits an unscaled 12-megapixel photo, and bounds the decoder's memory.
	sourceMaxEdgePixels = 4096
	// jpegScanMaxCount bounds the decoder's time: a scan of 35 bytes can visit every pixel.
	// Progressive encoders write about 10 scans.
	jpegScanMaxCount = 100
	jpegQuality      = 86
	// lightLuminance is the mean luminance, of 255, above which an image is illegible on white.
	lightLuminance = 225
)

var (
	sourceContentTypes = []string{"image/jpeg", "image/png", "image/webp"}
	jpegScanMarker     = []byte{0xFF, 0xDA}
	darkBackground     = color.NRGBA{R: 0x18, G: 0x13, B: 0x1A, A: 0xFF}

	// Each size is scaled from the one before it.
	sizes = []struct {
		name          domain.ImageSize
		maxEdgePixels int
	}{
		{domain.ImageSizeFull, domain.ImageMaxEdgePixels},
		{domain.ImageSizeCard, 1080},
		{domain.ImageSizeThumbnail, 256},
	}

	// conversions bounds the memory of decoded images, and leaves processors to other requests.
	conversions = semaphore.NewWeighted(int64(max(1, runtime.GOMAXPROCS(0)/2)))
)

// Convert returns an upright, opaque JPEG without metadata in each size. It never enlarges.
func Convert(ctx context.Context, content []byte) (map[domain.ImageSize][]byte, error) {
	if err := checkSource(content); err != nil {
		return nil, err
	}
	if err := conversions.Acquire(ctx, 1); err != nil {
		return nil, err
	}
	defer conversions.Release(1)

	picture, err := imaging.Decode(bytes.NewReader(content), imaging.AutoOrientation(true))
	if err != nil {
		return nil, domain.ErrInvalidImage
	}
	if http.DetectContentType(content) == "image/webp" {
		expandWebPRange(picture)
	}
	files := make(map[domain.ImageSize][]byte, len(sizes))
	for _, size := range sizes {
		picture = removeTransparency(imaging.Fit(picture, size.maxEdgePixels, size.maxEdgePixels, imaging.CatmullRom))
		var file bytes.Buffer
		if err := jpeg.Encode(&file, picture, &jpeg.Options{Quality: jpegQuality}); err != nil {
			return nil, err
		}
		files[size.name] = file.Bytes()
	}
	return files, nil
}

// checkSource checks the format, the dimensions and the scan count without decoding the pixels.
func checkSource(content []byte) error {
	if !slices.Contains(sourceContentTypes, http.DetectContentType(content)) {
		return domain.ErrInvalidImage
	}
	header, format, err := image.DecodeConfig(bytes.NewReader(content))
	if err != nil || min(header.Width, header.Height) < 1 {
		return domain.ErrInvalidImage
	}
	if max(header.Width, header.Height) > sourceMaxEdgePixels {
		return domain.ErrImageDimensionsTooLarge.WithMessage(
			"file has %d×%d pixels; the limit is %d per edge", header.Width, header.Height, sourceMaxEdgePixels)
	}
	if format == "jpeg" && bytes.Count(content, jpegScanMarker) > jpegScanMaxCount {
		return domain.ErrInvalidImage.WithMessage("file has more than %d JPEG scans", jpegScanMaxCount)
	}
	return nil
}

// removeTransparency draws picture on a background that keeps it legible in both colour schemes.
func removeTransparency(picture *image.NRGBA) *image.RGBA {
	if picture.Opaque() {
		// Opaque pixels are the same in both types, and the JPEG encoder is faster for RGBA.
		return &image.RGBA{Pix: picture.Pix, Stride: picture.Stride, Rect: picture.Rect}
	}
	result := image.NewRGBA(picture.Rect)
	draw.Draw(result, result.Rect, image.NewUniform(chooseBackground(picture)), image.Point{}, draw.Src)
	draw.Draw(result, result.Rect, picture, picture.Rect.Min, draw.Over)
	return result
}

func chooseBackground(picture *image.NRGBA) color.Color {
	var luminanceSum, alphaSum int64
	for pixel := range slices.Chunk(picture.Pix, 4) {
		luminance, _, _ := color.RGBToYCbCr(pixel[0], pixel[1], pixel[2])
		luminanceSum += int64(luminance) * int64(pixel[3])
		alphaSum += int64(pixel[3])
	}
	if luminanceSum > lightLuminance*alphaSum {
		return darkBackground
	}
	return color.White
}
