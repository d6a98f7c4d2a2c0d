import { useAppState } from '@/hooks/useAppState';
import { useRetainedValue } from '@/hooks/useRetainedValue';
import { MissingRecordScreen } from './MissingRecordScreen';
import { PastBirthForm } from './PastBirthForm';

/** `pastBirthId` is a stored past birth, or `new` to add one. */
export function PastBirthEditorScreen({ pastBirthId }: { pastBirthId: string }) {
  const stored = useRetainedValue(
    useAppState(({ data }) => data.pastBirths.find(({ id }) => id === pastBirthId)),
  );
  return stored || pastBirthId === 'new' ? (
    <PastBirthForm stored={stored} />
  ) : (
    <MissingRecordScreen />
  );
}
