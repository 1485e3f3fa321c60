export const IDENTITY_PROVIDERS = [
  { id: 'google', label: 'Google', icon: 'logo-google' },
  { id: 'apple', label: 'Apple', icon: 'logo-apple' },
];

/** Returns the providers whose id is in `providerIds`, in display order. */
export function selectProviders(providerIds = []) {
  return IDENTITY_PROVIDERS.filter(({ id }) => providerIds.includes(id));
}
