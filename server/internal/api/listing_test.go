package api_test

import (
	"maps"
	"net/http"
	"slices"
	"testing"

	"github.com/google/uuid"
	"github.com/stretchr/testify/assert"
	"github.com/stretchr/testify/require"
	"pgregory.net/rapid"

	"doorbook/server/internal/model"
	"doorbook/server/internal/testserver"
)

func TestPutListingKeepsSlugAndStatusWhenTheAddressChanges(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listing := agent.CreateListing(t, testserver.JSON{"price": 72900000})
	agent.PatchListing(t, listing.ID, testserver.JSON{"status": "sold", "pagePublished": true})

	result := testserver.Decode[model.Listing](t, agent.Request(t, http.MethodPut, "/listings/"+listing.ID.String(), testserver.JSON{"address": " 9 Elm St "}))

	assert.Equal(t, []any{"9 Elm St", listing.PageSlug, model.ListingSold, true}, []any{result.Address, result.PageSlug, result.Status, result.PagePublished})
	assert.Nil(t, result.Price)
}

func TestPutListingWithTheNilUUIDChangesNoOtherListing(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	otherListing := agent.CreateListing(t)

	for _, address := range []string{"1 First St", "2 Second St"} {
		testserver.Decode[model.Listing](t, agent.Request(t, http.MethodPut, "/listings/"+uuid.Nil.String(), testserver.JSON{"address": address}))
	}

	assert.Contains(t, agent.Sync(t, "").Listings, otherListing)
}

func TestPhotoOrderAndCoverChosenBeforeTheUploadsHoldAfterwards(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	listingID, first, second, third := agent.CreateListing(t).ID, uuid.New(), uuid.New(), uuid.New()
	agent.PatchListing(t, listingID, testserver.JSON{"photoIds": []uuid.UUID{third, first, second}, "coverPhotoId": second})

	for _, photoID := range []uuid.UUID{first, second, third} {
		testserver.Decode[model.Photo](t, agent.UploadPhoto(t, listingID, photoID, testserver.EncodeJPEG(t, 6, 4)))
	}

	order, coverIDs := describePhotos(agent.Sync(t, "").Photos)
	assert.Equal(t, []uuid.UUID{third, first, second}, order)
	assert.Equal(t, []uuid.UUID{second}, coverIDs)
}

// The replica is built from incremental pages, so a row that changes without a new sync version fails the test.
func TestPhotoOrderAndCoverFollowTheRuleAfterAnyEdits(t *testing.T) {
	t.Parallel()
	agent := testserver.Start(t).CreateAgent(t)
	content := testserver.EncodeJPEG(t, 6, 4)

	rapid.Check(t, func(property *rapid.T) {
		listingID, cursor := agent.CreateListing(t).ID, agent.Sync(t, "").Cursor
		candidateIDs := []uuid.UUID{uuid.New(), uuid.New(), uuid.New(), uuid.New()}
		replica, expected := map[uuid.UUID]model.Photo{}, photoOracle{}

		for range rapid.IntRange(1, 10).Draw(property, "editCount") {
			photoID := candidateIDs[rapid.IntRange(0, len(candidateIDs)-1).Draw(property, "photoIndex")]
			switch rapid.SampledFrom([]string{"add", "add", "delete", "reorder", "star"}).Draw(property, "edit") {
			case "add":
				agent.UploadPhoto(t, listingID, photoID, content)
				expected.addPhoto(photoID)
			case "delete":
				agent.Delete(t, "/photos/"+photoID.String())
				expected.deletePhoto(photoID)
			case "reorder":
				expected.requestedOrder = rapid.Permutation(candidateIDs).Draw(property, "order")[:rapid.IntRange(0, len(candidateIDs)).Draw(property, "length")]
				agent.PatchListing(t, listingID, testserver.JSON{"photoIds": expected.requestedOrder})
			case "star":
				expected.requestedCover = photoID
				agent.PatchListing(t, listingID, testserver.JSON{"coverPhotoId": photoID})
			}
			expected.applyRequestedOrder()

			page := agent.Sync(t, cursor)
			cursor = page.Cursor
			for _, photo := range page.Photos {
				replica[photo.ID] = photo
			}
			for _, tombstone := range page.Tombstones {
				delete(replica, tombstone.ID)
			}
			order, coverIDs := describePhotos(slices.Collect(maps.Values(replica)))
			require.Equal(property, expected.order, order)
			require.Equal(property, expected.listCoverIDs(), coverIDs)
		}
	})
}

// describePhotos returns the id at each position, and the ids of the covers. A gap or a tie leaves a nil UUID.
func describePhotos(photos []model.Photo) (order, coverIDs []uuid.UUID) {
	order = make([]uuid.UUID, len(photos))
	for _, photo := range photos {
		if photo.Position < len(order) {
			order[photo.Position] = photo.ID
		}
		if photo.IsCover {
			coverIDs = append(coverIDs, photo.ID)
		}
	}
	return order, coverIDs
}

// photoOracle states the order and cover rule independently of model.Listing.
type photoOracle struct {
	order, requestedOrder, deletedIDs []uuid.UUID
	requestedCover                    uuid.UUID
}

func (o *photoOracle) addPhoto(photoID uuid.UUID) {
	if !slices.Contains(o.order, photoID) && !slices.Contains(o.deletedIDs, photoID) {
		o.order = append(o.order, photoID)
	}
}

func (o *photoOracle) deletePhoto(photoID uuid.UUID) {
	o.order = slices.DeleteFunc(o.order, func(id uuid.UUID) bool { return id == photoID })
	o.deletedIDs = append(o.deletedIDs, photoID)
}

func (o *photoOracle) applyRequestedOrder() {
	order := []uuid.UUID{}
	for _, photoID := range slices.Concat(o.requestedOrder, o.order) {
		if slices.Contains(o.order, photoID) && !slices.Contains(order, photoID) {
			order = append(order, photoID)
		}
	}
	o.order = order
}

func (o *photoOracle) listCoverIDs() []uuid.UUID {
	switch {
	case slices.Contains(o.order, o.requestedCover):
		return []uuid.UUID{o.requestedCover}
	case len(o.order) > 0:
		return o.order[:1]
	default:
		return nil
	}
}
