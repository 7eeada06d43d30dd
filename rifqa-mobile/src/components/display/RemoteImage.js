import { base64 } from '@scure/base';
import { useQuery } from '@tanstack/react-query';
import { Image, StyleSheet, View } from 'react-native';
import { MINUTE_MS } from 'rifqa-core';
import { useApi } from '../../services/api.hooks';
import { Icon } from './Icon';

/**
 * Shows an image that needs the bearer token. `url` must change whenever the image does.
 * `fallbackIcon` shows while loading, offline, and when `url` is null.
 */
export function RemoteImage({
  url,
  label,
  fallbackIcon = 'image-outline',
  resizeMode = 'cover',
  className = '',
}) {
  const api = useApi();
  const { data: uri } = useQuery({
    queryKey: ['image', url],
    queryFn: async () => `data:image/jpeg;base64,${base64.encode(await api.download(url))}`,
    enabled: Boolean(url),
    staleTime: Infinity,
    gcTime: 5 * MINUTE_MS,
    meta: { persist: false, refetchAfterWrite: false },
  });
  // The server flattens images on white, so a white letterbox continues their background.
  const backgroundClass = uri && resizeMode === 'contain' ? 'bg-white' : 'bg-primary-soft';

  return (
    <View className={`items-center justify-center overflow-hidden ${backgroundClass} ${className}`}>
      {uri ? (
        <Image
          accessibilityLabel={label}
          source={{ uri }}
          resizeMode={resizeMode}
          style={StyleSheet.absoluteFill}
        />
      ) : (
        <Icon name={fallbackIcon} tone="primary" size={30} />
      )}
    </View>
  );
}
