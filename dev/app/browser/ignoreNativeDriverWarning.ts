/** Paper requests the native animation driver, and react-native-web warns that a browser has none. */
export const ignoreNativeDriverWarning = (): void => {
  const {warn} = console;
  console.warn = (message, ...details) => {
    if (!String(message).startsWith('Animated: `useNativeDriver`')) {
      warn(message, ...details);
    }
  };
};
