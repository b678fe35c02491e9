import { format } from 'node:util';
import AsyncStorage from '@react-native-async-storage/async-storage';

jest.mock('@react-native-async-storage/async-storage', () => require('@react-native-async-storage/async-storage/jest'));
jest.mock('react-native-safe-area-context', () => require('react-native-safe-area-context/jest/mock').default);

const storageMethods = { ...AsyncStorage };
const consoleMessages = [];

function recordConsoleMessage(...args) {
    consoleMessages.push(format(...args));
}

// Each test starts without the spies of the previous one. A test that expects a message mocks the console method.
beforeEach(async () => {
    console.error = recordConsoleMessage;
    console.warn = recordConsoleMessage;
    await Object.assign(AsyncStorage, storageMethods).clear();
});

afterEach(() => {
    const messages = consoleMessages.splice(0);
    if (messages.length > 0) {
        throw new Error(`Unexpected console.error or console.warn:\n\n${[...new Set(messages)].join('\n\n')}`);
    }
});
