import './src/without-eval';
import './src/platform/uncaught';
import './src/platform/leftovers';
import 'expo-router/entry';
import './src/sync/background';
