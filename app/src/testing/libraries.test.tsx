import { createServer } from 'node:http';
import { Inter_400Regular } from '@expo-google-fonts/inter/400Regular';
import Ionicons from '@expo/vector-icons/Ionicons';
import { BottomSheetModal, BottomSheetModalProvider, BottomSheetView } from '@gorhom/bottom-sheet';
import WheelPicker from '@quidone/react-native-wheel-picker';
import NetInfo from '@react-native-community/netinfo';
import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import { NavigationContainer } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { FlashList } from '@shopify/flash-list';
import { act, render, screen, userEvent, waitFor } from '@testing-library/react-native';
import { useFonts } from 'expo-font';
import * as SecureStore from 'expo-secure-store';
import { fetch } from 'expo/fetch';
import { AppState, Pressable, Text } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { KeyboardAwareScrollView, KeyboardProvider } from 'react-native-keyboard-controller';
import Animated, { useAnimatedStyle, withTiming } from 'react-native-reanimated';
import Svg, { Circle } from 'react-native-svg';
import { Uniwind, withUniwind } from 'uniwind';
import { phone } from './phone';

describe('the libraries that screens are made of', () => {
  it('navigates from a tab to a stack screen', async () => {
    const Stack = createNativeStackNavigator();
    const Tabs = createBottomTabNavigator();
    const First = ({ navigation }) => <Pressable role="button" onPress={() => navigation.navigate('Second')}><Text>Open</Text></Pressable>;
    const Second = () => <Text>Second screen</Text>;
    const Home = () => <Tabs.Navigator><Tabs.Screen name="First" component={First} /></Tabs.Navigator>;
    render(
      <NavigationContainer>
        <Stack.Navigator>
          <Stack.Screen name="Home" component={Home} />
          <Stack.Screen name="Second" component={Second} />
        </Stack.Navigator>
      </NavigationContainer>,
    );
    await userEvent.press(screen.getByRole('button', { name: 'Open' }));
    expect(await screen.findByText('Second screen')).toBeVisible();
  });

  it('runs an animation to its end', async () => {
    function Fade({ to }) {
      return <Animated.View testID="fade" style={useAnimatedStyle(() => ({ opacity: withTiming(to, { duration: 20 }) }))} />;
    }
    render(<Fade to={0} />).rerender(<Fade to={1} />);
    await waitFor(() => expect(screen.getByTestId('fade')).toHaveAnimatedStyle({ opacity: 1 }));
  });

  it('presents and dismisses a sheet', async () => {
    const sheet = { current: null };
    render(
      <GestureHandlerRootView>
        <BottomSheetModalProvider>
          <BottomSheetModal ref={sheet}><BottomSheetView><Text>In the sheet</Text></BottomSheetView></BottomSheetModal>
        </BottomSheetModalProvider>
      </GestureHandlerRootView>,
    );
    expect(screen.queryByText('In the sheet')).toBeNull();
    act(() => sheet.current.present());
    expect(await screen.findByText('In the sheet')).toBeOnTheScreen();
    act(() => sheet.current.dismiss());
    await waitFor(() => expect(screen.queryByText('In the sheet')).toBeNull());
  });

  it('mounts only the first rows of a long list', async () => {
    render(<FlashList data={Array.from({ length: 1000 }, (_, i) => i)} renderItem={({ item }) => <Text>{`Row ${item}`}</Text>} />);
    expect(await screen.findByText('Row 8')).toBeOnTheScreen();
    expect(screen.queryByText('Row 100')).toBeNull();
  });

  it('knows the theme’s colours', () => {
    expect(Uniwind.getCSSVariable('--color-accent')).toBe('#a3e635');
  });

  it('draws a form with a font, an icon, a picture and a wheel', async () => {
    const Scroll = withUniwind(KeyboardAwareScrollView);
    function Form() {
      const [loaded] = useFonts({ Inter_400Regular });
      return loaded && (
        <Scroll className="flex-1">
          <Ionicons name="bulb" accessibilityLabel="Bulb" />
          <Svg><Circle testID="sun" r={4} /></Svg>
          <WheelPicker data={[{ value: 7, label: '07' }, { value: 8, label: '08' }]} value={7} />
        </Scroll>
      );
    }
    render(<KeyboardProvider><Form /></KeyboardProvider>);
    expect(await screen.findByLabelText('Bulb')).toBeOnTheScreen();
    expect(screen.getByTestId('sun')).toBeOnTheScreen();
    expect(screen.getByText('08')).toBeOnTheScreen();
  });
});

describe('the faked phone', () => {
  it('makes real requests, and aborts them', async () => {
    const server = createServer((request, response) => request.url === '/' && response.end('hello'));
    await new Promise(resolve => server.listen(0, '127.0.0.1', resolve));
    const url = `http://127.0.0.1:${server.address().port}`;
    try {
      expect(await (await fetch(url)).text()).toBe('hello');
      await expect(fetch(`${url}/silent`, { signal: AbortSignal.timeout(10) })).rejects.toMatchObject({ name: 'TimeoutError' });
    }
    finally {
      server.close().closeAllConnections();
    }
  });

  it('reports changes of network and app state', () => {
    const seen = [];
    const stop = NetInfo.addEventListener(({ isConnected }) => seen.push(isConnected));
    const subscription = AppState.addEventListener('change', state => seen.push(state));
    phone.connected.set(false);
    phone.appState.set('background');
    stop();
    subscription.remove();
    phone.connected.set(true);
    expect(seen).toEqual([true, false, 'background']);
    expect(AppState.currentState).toBe('background');
  });

  it('keeps secrets under the keys that a phone allows', async () => {
    await SecureStore.setItemAsync('password.1', 'secret');
    expect(phone.secureStore.get('password.1')).toBe('secret');
    await expect(SecureStore.setItemAsync('password:1', 'secret')).rejects.toThrow('Invalid key');
  });
});
