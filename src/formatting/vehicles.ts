import type { Vehicle } from '@/types';

export const VEHICLE_LABELS: Record<Vehicle, string> = {
  plane: 'Plane',
  train: 'Train',
  car: 'Car',
  bus: 'Bus',
  tram: 'Tram',
  boat: 'Boat',
  bike: 'Bike',
  foot: 'On foot',
};

/** MaterialCommunityIcons names. */
export const VEHICLE_ICONS = {
  plane: 'airplane',
  train: 'train',
  car: 'car-side',
  bus: 'bus',
  tram: 'tram',
  boat: 'ferry',
  bike: 'bike',
  foot: 'walk',
} as const satisfies Record<Vehicle, string>;
