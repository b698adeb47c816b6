import type { DescribeSystem } from './types';

export const describeSystem: DescribeSystem = () => `Browser: ${navigator.userAgent}`;
