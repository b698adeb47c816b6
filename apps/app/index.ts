import './src/without-eval';
import 'expo-router/entry';
