import { View } from 'react-native';
import QRCode from 'react-native-qrcode-svg';
import { QR_COLORS } from '../../constants/theme';

export function QrCode({ value, size, label }) {
  return (
    <View
      accessible
      role="img"
      aria-label={label}
      className="self-center rounded-card bg-white p-5"
    >
      <QRCode
        value={value}
        size={size}
        ecl="M"
        color={QR_COLORS.module}
        backgroundColor={QR_COLORS.background}
      />
    </View>
  );
}
