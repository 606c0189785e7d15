import type * as SwiftUi from '@expo/ui/swift-ui';
import type * as Modifiers from '@expo/ui/swift-ui/modifiers';
import type { WidgetEnvironment } from 'expo-widgets';
import type { ReactElement } from 'react';

// The extension provides these as globals. Value imports would add @expo/ui to the app's bytecode.
declare const HStack: typeof SwiftUi.HStack;
declare const Image: typeof SwiftUi.Image;
declare const Spacer: typeof SwiftUi.Spacer;
declare const Text: typeof SwiftUi.Text;
declare const VStack: typeof SwiftUi.VStack;
declare const containerBackground: typeof Modifiers.containerBackground;
declare const font: typeof Modifiers.font;
declare const foregroundStyle: typeof Modifiers.foregroundStyle;
declare const frame: typeof Modifiers.frame;
declare const lineLimit: typeof Modifiers.lineLimit;
declare const minimumScaleFactor: typeof Modifiers.minimumScaleFactor;
declare const resizable: typeof Modifiers.resizable;
declare const widgetURL: typeof Modifiers.widgetURL;

/** Empty in the widget gallery, before the app has written a timeline. */
interface IosWidgetProps {
  owlImageUri?: string;
  streakText?: string;
  momentTitle?: string;
}

/**
 * Babel replaces this function with its source text, which the widget extension evaluates. It can
 * therefore use nothing from the module scope, so theme values are repeated here.
 */
export function IosWidget(props: IosWidgetProps, environment: WidgetEnvironment): ReactElement {
  'widget';
  const colors =
    environment.colorScheme === 'dark'
      ? { background: '#35200F', brand: '#FB923C', text: '#E5E7EB' }
      : { background: '#FFF3E8', brand: '#C2410C', text: '#0F172A' };
  const isSmall = environment.widgetFamily === 'systemSmall';
  const owlSize = isSmall ? 64 : 120;
  const rootModifiers = [
    containerBackground(colors.background, 'widget'),
    widgetURL('tawny://home'),
  ];

  const owl = props.owlImageUri ? (
    <Image
      uiImage={props.owlImageUri}
      modifiers={[resizable(), frame({ width: owlSize, height: owlSize })]}
    />
  ) : (
    <Image systemName="bird.fill" size={owlSize / 2} color={colors.brand} />
  );
  const streak = (
    <Text
      modifiers={[
        font({ size: 15, weight: 'heavy', design: 'rounded' }),
        foregroundStyle(colors.brand),
        lineLimit(2),
        minimumScaleFactor(0.7),
      ]}
    >
      {props.streakText ?? 'Start a streak'}
    </Text>
  );
  const title = (
    <Text
      modifiers={[
        font({ size: isSmall ? 14 : 18, weight: 'bold', design: 'rounded' }),
        foregroundStyle(colors.text),
        lineLimit(4),
        minimumScaleFactor(0.75),
      ]}
    >
      {props.momentTitle ?? 'Learn something new today'}
    </Text>
  );

  return isSmall ? (
    <VStack alignment="leading" spacing={4} modifiers={rootModifiers}>
      <HStack spacing={2}>
        {owl}
        {streak}
      </HStack>
      {title}
    </VStack>
  ) : (
    <HStack spacing={8} modifiers={rootModifiers}>
      {owl}
      <VStack alignment="leading" spacing={4}>
        {streak}
        {title}
      </VStack>
      <Spacer />
    </HStack>
  );
}
