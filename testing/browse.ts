import type { Beach } from "@/domain/wire/beaches";
import type { VendorCard } from "@/domain/wire/browse";

export const shores: Beach = {
  id: "shores",
  name: "La Jolla Shores",
  area: "La Jolla",
  lat: 32.8584,
  lng: -117.2568,
  vendorCount: 1,
};
export const swamis: Beach = {
  id: "swamis",
  name: "Swami's",
  area: "Encinitas",
  lat: 33.0346,
  lng: -117.2927,
  vendorCount: 0,
};

export const vendorCard = (changes: Partial<VendorCard> = {}): VendorCard => ({
  id: "maya",
  displayName: "Maya Torres",
  avatarUrl: null,
  type: "instructor",
  hourlyRateCents: 8000,
  ratingAvg: 4.75,
  ratingCount: 12,
  photoUrl: "/media/wave/thumb.jpg",
  photoPlaceholder: null,
  instantBook: false,
  isSample: false,
  ...changes,
});
