import type { NativeStackNavigationOptions } from 'expo-router';

// The empty title hides the route's file name until the screen has set its own.
export const stackScreenOptions: NativeStackNavigationOptions = { title: '', headerBackButtonDisplayMode: 'minimal' };
