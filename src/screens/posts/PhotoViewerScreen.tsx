import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import PhotoViewer from '@/components/postDetail/PhotoViewer';
import PostLoader from '@/components/postDetail/PostLoader';

export default function PhotoViewerScreen(): ReactElement {
  const { id, index } = useLocalSearchParams<{ id: string; index?: string }>();
  const requestedIndex = Number(index);
  return (
    <PostLoader postId={id}>
      {({ photos }) =>
        photos.length > 0 ? (
          <PhotoViewer photos={photos} initialIndex={photos[requestedIndex] ? requestedIndex : 0} />
        ) : (
          <Redirect href={`/post/${id}`} />
        )
      }
    </PostLoader>
  );
}
