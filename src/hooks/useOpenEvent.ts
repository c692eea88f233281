import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that opens the Event sheet. `eventId` is any id of the event's reports. */
export function useOpenEvent(): (eventId: string) => void {
  const navigation = useNavigation();
  return useCallback(eventId => navigation.navigate('Event', { eventId }), [navigation]);
}
