import './src/without-eval';
import 'expo-router/entry';
import './src/sync/background';
