import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { PostView } from '@/components/news/PostView';

export default function PostRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return <PostView key={id} id={id} />;
}
