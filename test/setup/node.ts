// The fake adapters include components. This project imports them and never renders them.
jest.mock('react-native', () => ({ StyleSheet: { create: (styles: object) => styles } }));
