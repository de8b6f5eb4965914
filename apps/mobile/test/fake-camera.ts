import { useEffect } from 'react';
import { createFakePermission } from './fake-permission.ts';

/** `subscribeToScans` registers a listener for scanned text, and returns the function that removes it. */
export function createFakeCamera(subscribeToScans) {
  function QrScanner({ onScan }) {
    useEffect(() => subscribeToScans(onScan), [onScan]);
    return null;
  }
  return { ...createFakePermission(), QrScanner: jest.fn(QrScanner), scanPhoto: jest.fn(async () => null) };
}
