import { createContext, useContext } from 'react';
import { View } from 'react-native';
import { detectTextDirection } from 'rifqa-core/Markdown';
import { getDirectionProps, getTextAlign } from '../../services/appearance';
import { useTheme } from '../layout/ThemedRoot';
import { AppText } from './AppText';

const DirectionContext = createContext(null);

/** Lays `children` out in the direction of the script of `text`, whatever the app's language. */
export function ScriptBlock({ text, children }) {
  const theme = useTheme();
  const direction = detectTextDirection(text) ?? theme.direction;
  return (
    <View {...getDirectionProps(direction)}>
      <DirectionContext value={direction}>{children}</DirectionContext>
    </View>
  );
}

/** An AppText that is aligned to the start of the enclosing ScriptBlock. */
export function ScriptText(props) {
  const direction = useContext(DirectionContext);
  const textAlign = getTextAlign('start', direction === 'rtl');
  return <AppText style={{ textAlign, writingDirection: direction }} {...props} />;
}
