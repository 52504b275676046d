import type { Href } from 'expo-router';
import type { CatchFormTarget } from '../../domain/catchForm';

export function getCatchFormHref({ type, id }: CatchFormTarget): Href {
  return type === 'catch' ? `/catch/edit?catchId=${id}` : `/catch/new?${type}Id=${id}`;
}
