import type { ReactElement, ReactNode } from 'react';
import { StatusBar, View } from 'react-native';
import { useStoreSelector } from '../redux/store';
import { ThemeContext, themes } from './theme';

export function ThemeProvider({
  children,
}: {
  children: ReactNode;
}): ReactElement {
  const theme = themes[useStoreSelector(state => state.preferences.theme)];
  return (
    <ThemeContext value={theme}>
      <StatusBar
        barStyle={theme.name === 'dark' ? 'light-content' : 'dark-content'}
      />
      <View
        style={{
          flex: 1,
          overflow: 'hidden',
          backgroundColor: theme.colors.page,
        }}
      >
        {children}
      </View>
    </ThemeContext>
  );
}
