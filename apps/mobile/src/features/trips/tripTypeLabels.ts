import type { TripType } from '@groundworks/domain/trips/schemas';
import type { MessageDescriptor } from '@lingui/core';
import { msg } from '@lingui/core/macro';

export const tripTypeLabels: Record<TripType, MessageDescriptor> = {
  business: msg({ message: 'Business', context: 'trip type' }),
  private: msg({ message: 'Private', context: 'trip type' }),
};

export const privateTripHint = msg`Others see only the times and the distance. The live map always shows the vehicle.`;
