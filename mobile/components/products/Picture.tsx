import { Image } from 'expo-image';
import type { ReactNode } from 'react';
import { StyleSheet } from 'react-native';

export interface PictureProps {
  url: string;
  onError: () => void;
}

/** Fits the whole picture into its parent. */
export function Picture({ url, onError }: PictureProps): ReactNode {
  return (
    <Image
      source={url}
      recyclingKey={url}
      alt=""
      contentFit="contain"
      cachePolicy="memory-disk"
      onError={onError}
      style={StyleSheet.absoluteFill}
    />
  );
}
