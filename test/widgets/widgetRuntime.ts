import { execFileSync } from 'node:child_process';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { createContext, runInContext } from 'node:vm';

const REPOSITORY_ROOT = path.resolve(__dirname, '../..');
const BUILD_SCRIPT = path.join(
  REPOSITORY_ROOT,
  'node_modules/expo-widgets/scripts/build-bundle.mjs',
);

/** A view description, as the widget extension hands it to SwiftUI. */
export interface ViewNode {
  type: string;
  props: { children?: unknown; text?: string; [name: string]: unknown };
}

/** Babel has replaced each `layout` function with its source text. */
export type LayoutRenderer = <Result>(
  layout: unknown,
  props: object,
  environment: object,
) => Result;

/** Builds the JavaScript runtime of the iOS widget extension, and loads it in an empty context. */
export function createLayoutRenderer(): LayoutRenderer {
  const outputDirectory = mkdtempSync(path.join(tmpdir(), 'bankstick-widgets-'));
  const bundlePath = path.join(outputDirectory, 'runtime.js');
  execFileSync(process.execPath, [BUILD_SCRIPT, REPOSITORY_ROOT, '--bundle-output', bundlePath], {
    env: { ...process.env, NODE_ENV: 'production', EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' },
    stdio: 'pipe',
  });
  const runtime = createContext();
  runInContext(readFileSync(bundlePath, 'utf8'), runtime);
  rmSync(outputDirectory, { recursive: true });

  return (layout, props, environment) =>
    runInContext(
      `__expoWidgetLayout = (${String(layout)});
       __expoWidgetRender(${JSON.stringify(props)}, ${JSON.stringify(environment)});`,
      runtime,
    );
}

/** Returns `root` and its descendants in reading order. */
export function listNodes(root: ViewNode): ViewNode[] {
  const children = [root.props.children].flat().filter(Boolean) as ViewNode[];
  return [root, ...children.flatMap(listNodes)];
}

export function listTexts(root: ViewNode): string[] {
  return listNodes(root).flatMap(({ props }) => props.text || []);
}
