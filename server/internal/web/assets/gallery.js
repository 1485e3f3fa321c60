// Counts the photos as they are swiped, and opens them in the full-screen viewer.
const gallery = document.getElementById('gallery');
const viewer = document.getElementById('viewer');
const STEP_BY_KEY = { ArrowLeft: -1, ArrowRight: 1 };

function getTrack(container) {
  return container.querySelector('.track');
}

function getPhotoIndex(container) {
  const track = getTrack(container);
  return Math.round(track.scrollLeft / track.clientWidth);
}

function updateCounter(container) {
  const position = container.querySelector('[data-position]');
  if (position) position.textContent = getPhotoIndex(container) + 1;
}

function showPhoto(index) {
  const track = getTrack(viewer);
  const photoCount = track.children.length;
  track.scrollLeft = ((index + photoCount) % photoCount) * track.clientWidth;
  updateCounter(viewer);
}

function openViewer(event) {
  const link = event.target.closest('a');
  if (!link) return;
  event.preventDefault();
  viewer.showModal();
  showPhoto([...getTrack(gallery).children].findIndex((photoLink) => photoLink.href === link.href));
}

function stepViewer(event, step) {
  if (!step) return;
  event.preventDefault();
  showPhoto(getPhotoIndex(viewer) + step);
}

if (gallery) {
  for (const container of [gallery, viewer]) {
    getTrack(container).addEventListener('scroll', () => updateCounter(container));
  }
  gallery.addEventListener('click', openViewer);
  viewer.addEventListener('click', (event) =>
    stepViewer(event, Number(event.target.closest('[data-step]')?.dataset.step)),
  );
  viewer.addEventListener('keydown', (event) => stepViewer(event, STEP_BY_KEY[event.key]));
}
