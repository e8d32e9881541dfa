import {
  Mesh,
  OrthographicCamera,
  PlaneGeometry,
  ShaderMaterial,
  Vector2,
  type Texture,
  type WebGLRenderer,
} from 'three';

import type { Size } from '../camera/orbit-pose';

const VERTEX_SHADER = /* glsl */ `
  varying vec2 vUv;
  void main() {
    vUv = uv;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

/** Averages four samples on a rotated grid inside each output pixel. */
const FRAGMENT_SHADER = /* glsl */ `
  uniform sampler2D source;
  uniform vec2 pixelSize;
  varying vec2 vUv;
  vec3 sampleSource(float x, float y) {
    return texture2D(source, vUv + vec2(x, y) * pixelSize).rgb;
  }
  void main() {
    vec3 sum = sampleSource(0.1, 0.3) + sampleSource(0.3, -0.1) + sampleSource(-0.1, -0.3) + sampleSource(-0.3, 0.1);
    gl_FragColor = sRGBTransferOETF(vec4(sum / 4.0, 1.0));
  }
`;

/** Scales a supersampled image to the renderer's current target, as opaque sRGB. */
export class ResolvePass {
  private readonly camera = new OrthographicCamera();
  private readonly quad = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({
      uniforms: { source: { value: null }, pixelSize: { value: new Vector2() } },
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      depthTest: false,
    }),
  );

  drawTexture(renderer: WebGLRenderer, source: Texture, outputSize: Size): void {
    const { uniforms } = this.quad.material;
    uniforms.source.value = source;
    uniforms.pixelSize.value.set(1 / outputSize.width, 1 / outputSize.height);
    renderer.render(this.quad, this.camera);
  }

  dispose(): void {
    this.quad.geometry.dispose();
    this.quad.material.dispose();
  }
}
