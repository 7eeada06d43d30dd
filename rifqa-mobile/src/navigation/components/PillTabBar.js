import { Pressable, View } from 'react-native';
import { AppText } from '../../components/display/AppText';
import { Icon } from '../../components/display/Icon';
import { useBottomMargin } from '../../components/layout/ScreenFrame';
import { SHADOWS, TAB_BAR_HEIGHT } from '../../constants/theme';

// Above this font scale, five labels do not fit in a window that is 360 wide.
const MAX_LABEL_SCALE = 1.15;

function TabButton({ options: { title, icon, TabBadge }, isActive, onPress }) {
  const tone = isActive ? 'primary' : 'muted';
  return (
    <Pressable
      role="tab"
      aria-label={title}
      aria-selected={isActive}
      onPress={onPress}
      className="min-w-12 shrink grow items-center justify-center active:opacity-70"
    >
      <View
        className={`h-8 w-12 items-center justify-center rounded-full ${isActive ? 'bg-primary-soft' : 'bg-card'}`}
      >
        <Icon name={isActive ? icon : `${icon}-outline`} tone={tone} />
        {TabBadge ? <TabBadge /> : null}
      </View>
      <AppText
        variant="tag"
        tone={tone}
        align="center"
        numberOfLines={1}
        adjustsFontSizeToFit
        maxFontSizeMultiplier={MAX_LABEL_SCALE}
        className="px-0.5"
      >
        {title}
      </AppText>
    </Pressable>
  );
}

export function PillTabBar({ state, descriptors, navigation }) {
  const bottom = useBottomMargin();
  return (
    <View className="absolute w-full max-w-lg self-center px-5" style={{ bottom }}>
      <View
        role="tablist"
        testID="tab-bar"
        className="flex-row rounded-full border border-muted/25 bg-card px-2"
        style={{ height: TAB_BAR_HEIGHT, ...SHADOWS.floating }}
      >
        {state.routes.map((route, index) => (
          <TabButton
            key={route.key}
            options={descriptors[route.key].options}
            isActive={index === state.index}
            onPress={() => navigation.navigate(route.name)}
          />
        ))}
      </View>
    </View>
  );
}
