import { Redirect, useLocalSearchParams } from 'expo-router';
import { findCustomItem } from '@/domain/bag';
import { useAppState } from '@/hooks/useAppState';
import { BagItemForm } from './BagItemForm';

/** Edits the custom item in the `id` parameter, or adds one when there is no `id`. */
export function BagItemScreen() {
  const { id } = useLocalSearchParams<{ id?: string }>();
  const item = useAppState(({ data }) => (id ? findCustomItem(data.bagItems, id) : null));
  if (id && !item) return <Redirect href="/bag" />;
  return <BagItemForm item={item} />;
}
