package media_test

import (
	"bytes"
	"encoding/binary"
	"hash/crc32"
	"image"
	"image/color"
	"image/gif"
	"image/jpeg"
	"image/png"
	"os"
	"path/filepath"
	"slices"
	"strconv"
	"testing"

	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"golang.org/x/image/draw"

	"doorbook/server/internal/media"
	"doorbook/server/internal/model"
)

var (
	red   = color.RGBA{R: 255, A: 255}
	white = color.RGBA{R: 255, G: 255, B: 255, A: 255}
)

func createStorage(t testing.TB) (storage *media.Storage, directory string) {
	t.Helper()
	directory = t.TempDir()
	storage, err := media.NewStorage(directory)
	require.NoError(t, err)
	return storage, directory
}

// saveAndRead returns the files of a saved photo by size.
func saveAndRead(t *testing.T, content []byte) map[model.PhotoSize][]byte {
	t.Helper()
	storage, directory := createStorage(t)
	photo, err := storage.SavePhoto(t.Context(), bytes.NewReader(content))
	require.NoError(t, err)
	files := map[model.PhotoSize][]byte{}
	for size := range model.PhotoMaxEdges {
		files[size], err = os.ReadFile(filepath.Join(directory, filepath.Dir(photo.StoragePath), size.FileName()))
		require.NoError(t, err)
	}
	require.Equal(t, image.Pt(photo.Width, photo.Height), decodeJPEG(t, files[model.PhotoLarge]).Bounds().Size())
	return files
}

func decodeJPEG(t *testing.T, content []byte) image.Image {
	t.Helper()
	decoded, err := jpeg.Decode(bytes.NewReader(content))
	require.NoError(t, err)
	return decoded
}

func encodePNG(t *testing.T, source image.Image) []byte {
	t.Helper()
	var file bytes.Buffer
	require.NoError(t, png.Encode(&file, source))
	return file.Bytes()
}

// encodeWithEXIF returns a 60 x 40 JPEG, red in its top left quarter, whose EXIF segment ends with trailer.
func encodeWithEXIF(t *testing.T, orientation byte, trailer string) []byte {
	t.Helper()
	source := image.NewRGBA(image.Rect(0, 0, 60, 40))
	draw.Draw(source, source.Bounds(), image.White, image.Point{}, draw.Src)
	draw.Draw(source, image.Rect(0, 0, 30, 20), image.NewUniform(red), image.Point{}, draw.Src)
	var file bytes.Buffer
	require.NoError(t, jpeg.Encode(&file, source, nil))

	const tiffHeader, orientationEntry = "MM\x00\x2a\x00\x00\x00\x08\x00\x01", "\x01\x12\x00\x03\x00\x00\x00\x01\x00"
	exif := slices.Concat([]byte("Exif\x00\x00"+tiffHeader+orientationEntry), []byte{orientation}, make([]byte, 6), []byte(trailer))
	segmentHeader := binary.BigEndian.AppendUint16([]byte{0xff, 0xe1}, uint16(len(exif)+2))
	return slices.Concat(file.Bytes()[:2], segmentHeader, exif, file.Bytes()[2:])
}

func assertColor(t *testing.T, expected color.RGBA, actual color.Color) {
	t.Helper()
	converted := color.RGBAModel.Convert(actual).(color.RGBA)
	assert.InDeltaSlice(t, []uint8{expected.R, expected.G, expected.B}, []uint8{converted.R, converted.G, converted.B}, 24)
}

func TestSavePhotoAppliesEachEXIFOrientation(t *testing.T) {
	t.Parallel()
	landscape, portrait := image.Pt(60, 40), image.Pt(40, 60)

	for orientation, expected := range map[byte]struct{ size, redPoint image.Point }{
		1: {landscape, image.Pt(1, 1)}, 2: {landscape, image.Pt(58, 1)}, 3: {landscape, image.Pt(58, 38)}, 4: {landscape, image.Pt(1, 38)},
		5: {portrait, image.Pt(1, 1)}, 6: {portrait, image.Pt(38, 1)}, 7: {portrait, image.Pt(38, 58)}, 8: {portrait, image.Pt(1, 58)},
		99: {landscape, image.Pt(1, 1)},
	} {
		t.Run(strconv.Itoa(int(orientation)), func(t *testing.T) {
			result := decodeJPEG(t, saveAndRead(t, encodeWithEXIF(t, orientation, ""))[model.PhotoLarge])

			assert.Equal(t, expected.size, result.Bounds().Size())
			assertColor(t, red, result.At(expected.redPoint.X, expected.redPoint.Y))
		})
	}
}

func TestSavePhotoRemovesMetadata(t *testing.T) {
	t.Parallel()

	for size, file := range saveAndRead(t, encodeWithEXIF(t, 1, "GPS 30.2672 N")) {
		assert.NotContains(t, string(file), "Exif", size)
		assert.NotContains(t, string(file), "GPS 30.2672 N", size)
	}
}

func TestSavePhotoPutsTransparentPixelsOnWhite(t *testing.T) {
	t.Parallel()

	for _, width := range []int{60, 4200} {
		files := saveAndRead(t, encodePNG(t, image.NewNRGBA(image.Rect(0, 0, width, 40))))

		assertColor(t, white, decodeJPEG(t, files[model.PhotoLarge]).At(5, 5))
	}
}

func TestSavePhotoAcceptsWebP(t *testing.T) {
	t.Parallel()
	content, err := os.ReadFile("testdata/red.webp")
	require.NoError(t, err)

	result := decodeJPEG(t, saveAndRead(t, content)[model.PhotoLarge])

	assertColor(t, red, result.At(30, 20))
}

func TestSavePhotoFitsEachSizeWithoutEnlarging(t *testing.T) {
	t.Parallel()

	for sourceSize, expectedSizes := range map[image.Point][]image.Point{
		{X: 300, Y: 3000}: {{X: 205, Y: 2048}, {X: 100, Y: 1000}, {X: 40, Y: 400}},
		{X: 600, Y: 300}:  {{X: 600, Y: 300}, {X: 600, Y: 300}, {X: 400, Y: 200}},
		{X: 9000, Y: 1}:   {{X: 2048, Y: 1}, {X: 1000, Y: 1}, {X: 400, Y: 1}},
	} {
		files := saveAndRead(t, encodePNG(t, image.NewGray(image.Rectangle{Max: sourceSize})))

		for index, size := range []model.PhotoSize{model.PhotoLarge, model.PhotoMedium, model.PhotoThumbnail} {
			assert.Equal(t, expectedSizes[index], decodeJPEG(t, files[size]).Bounds().Size(), "%s of %s", size, sourceSize)
		}
	}
}

func TestSavePhotoRefusesTooManyPixelsFromTheHeaderAlone(t *testing.T) {
	t.Parallel()
	storage, directory := createStorage(t)
	content := encodePNG(t, image.NewGray(image.Rect(0, 0, 1, 1)))
	// The IHDR chunk has the width at byte 16, the height at byte 20 and its checksum at byte 29.
	binary.BigEndian.PutUint32(content[16:], 10_000)
	binary.BigEndian.PutUint32(content[20:], 5_001)
	binary.BigEndian.PutUint32(content[29:], crc32.ChecksumIEEE(content[12:29]))

	_, err := storage.SavePhoto(t.Context(), bytes.NewReader(content))

	require.ErrorContains(t, err, "at most 50 megapixels")
	entries, err := os.ReadDir(directory)
	require.NoError(t, err)
	assert.Empty(t, entries)
}

func TestSavePhotoRefusesAFormatThatIsNotListed(t *testing.T) {
	t.Parallel()
	storage, _ := createStorage(t)
	var file bytes.Buffer
	require.NoError(t, gif.Encode(&file, image.NewGray(image.Rect(0, 0, 6, 4)), nil))

	_, err := storage.SavePhoto(t.Context(), bytes.NewReader(file.Bytes()))

	assert.ErrorContains(t, err, "invalid_image")
}

func TestRemovePhotoRefusesAPathOutsideAPhotoDirectory(t *testing.T) {
	t.Parallel()
	storage, directory := createStorage(t)

	for _, storagePath := range []string{"", "large.jpg", "./large.jpg", "a/../large.jpg"} {
		require.Error(t, storage.RemovePhoto(storagePath), storagePath)
	}

	assert.DirExists(t, directory)
}
