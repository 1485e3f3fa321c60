import { useEffect, useState } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import SlideshowSlide from './SlideshowSlide';
import PhotoImage from '../../components/PhotoImage';
import { useListingPhotos } from '../../hooks/useListingPhotos';
import { useServices } from '../../hooks/useRuntime';
import { useIsOnline } from '../../hooks/useSyncStatus';

const SLIDE_DURATION_MS = 6_000;

/** Loops over the listing's photos. Offline, it skips those that the device does not hold. */
export default function SlideshowPhotos({ listingId }) {
  const { width, height } = useWindowDimensions();
  const { fileStore } = useServices();
  const isOnline = useIsOnline();
  const photos = useListingPhotos(listingId).filter(({ id }) => isOnline || fileStore.getPhotoUri(id));
  const [step, setStep] = useState(0);

  useEffect(() => {
    const timer = setInterval(() => setStep((current) => current + 1), SLIDE_DURATION_MS);
    return () => clearInterval(timer);
  }, []);

  if (photos.length === 0) return <PhotoImage style={StyleSheet.absoluteFill} />;
  const steps = photos.length === 1 ? [step] : [step - 1, step, step + 1].filter((slideStep) => slideStep >= 0);

  return steps.map((slideStep) => {
    const photoIndex = slideStep % photos.length;
    return (
      <SlideshowSlide
        key={photos.length === 1 ? 'only' : slideStep}
        offset={slideStep - step}
        photo={photos[photoIndex]}
        label={`Photo ${photoIndex + 1} of ${photos.length}`}
        width={width}
        height={height}
      />
    );
  });
}
