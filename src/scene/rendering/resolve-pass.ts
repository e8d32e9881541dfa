import {
  Mesh,
  OrthographicCamera,
  PlaneGeometry,
  ShaderMaterial,
  Vector2,
  type Camera,
  type WebGLRenderer,
  type WebGLRenderTarget,
} from 'three';

import type { Size } from '../camera/orbit-pose';

/** A rendered scene, and the camera that it was rendered with. */
export type SceneImage = { target: WebGLRenderTarget; camera: Camera };

const VERTEX_SHADER = /* glsl */ `
  varying vec2 vUv;
  void main() {
    vUv = uv;
    gl_Position = vec4(position.xy, 0.0, 1.0);
  }
`;

const FRAGMENT_SHADER = /* glsl */ `
  const int OCCLUSION_PAIR_COUNT = 10;
  const float OCCLUSION_RADIUS_MM = 190.0;
  const float OCCLUSION_STRENGTH = 0.75;
  const float GOLDEN_ANGLE_RAD = 2.39996;

  uniform sampler2D colorMap;
  uniform sampler2D depthMap;
  uniform bool hasOcclusion;
  uniform mat4 sceneProjection;
  uniform vec2 pixelSize;
  varying vec2 vUv;

  vec3 sampleColor(float x, float y) {
    return texture2D(colorMap, vUv + vec2(x, y) * pixelSize).rgb;
  }

  // Averages the depths at +offset and -offset. On a plane, that equals the depth between them.
  float sampleDistanceMm(vec2 offset) {
    // Snapping to texel centers keeps the two samples exactly symmetric.
    vec2 mapSize = vec2(textureSize(depthMap, 0));
    vec2 center = (floor(vUv * mapSize) + 0.5) / mapSize;
    vec2 delta = round(offset * mapSize) / mapSize;
    if (any(greaterThan(abs(center - 0.5) + abs(delta), vec2(0.5)))) delta = vec2(0.0);
    float depthSum = texture2D(depthMap, center + delta).r + texture2D(depthMap, center - delta).r;
    float clipDepth = depthSum - 1.0;
    return (sceneProjection[3][2] - clipDepth * sceneProjection[3][3])
      / (sceneProjection[2][2] - clipDepth * sceneProjection[2][3]);
  }

  // Screen-space ambient occlusion: a pixel that lies slightly behind its neighbors is in a crease.
  float getOcclusion() {
    float distanceMm = sampleDistanceMm(vec2(0.0));
    float clipW = sceneProjection[3][3] - sceneProjection[2][3] * distanceMm;
    vec2 uvPerMm = vec2(sceneProjection[0][0], sceneProjection[1][1]) / (2.0 * clipW);
    float sum = 0.0;
    for (int index = 0; index < OCCLUSION_PAIR_COUNT; index++) {
      float angleRad = float(index) * GOLDEN_ANGLE_RAD;
      float radiusMm = OCCLUSION_RADIUS_MM * float(index + 1) / float(OCCLUSION_PAIR_COUNT);
      vec2 offset = vec2(cos(angleRad), sin(angleRad)) * radiusMm * uvPerMm;
      float recessMm = distanceMm - sampleDistanceMm(offset);
      float falloff = 1.0 - smoothstep(0.0, 5.0 * OCCLUSION_RADIUS_MM, recessMm);
      sum += smoothstep(0.0, 1.5 * radiusMm, recessMm) * falloff;
    }
    return sum / float(OCCLUSION_PAIR_COUNT);
  }

  void main() {
    // Four samples on a rotated grid inside the output pixel.
    vec3 color = (sampleColor(0.1, 0.3) + sampleColor(0.3, -0.1)
      + sampleColor(-0.1, -0.3) + sampleColor(-0.3, 0.1)) / 4.0;
    if (hasOcclusion) color *= 1.0 - OCCLUSION_STRENGTH * getOcclusion();
    gl_FragColor = sRGBTransferOETF(vec4(color, 1.0));
  }
`;

/**
 * Scales a scene image to the renderer's current target, as opaque sRGB. An image with
 * a depth texture also gets ambient occlusion.
 */
export class ResolvePass {
  private readonly camera = new OrthographicCamera();
  private readonly quad = new Mesh(
    new PlaneGeometry(2, 2),
    new ShaderMaterial({
      uniforms: {
        colorMap: { value: null },
        depthMap: { value: null },
        hasOcclusion: { value: false },
        sceneProjection: { value: null },
        pixelSize: { value: new Vector2() },
      },
      vertexShader: VERTEX_SHADER,
      fragmentShader: FRAGMENT_SHADER,
      depthTest: false,
    }),
  );

  drawImage(renderer: WebGLRenderer, { target, camera }: SceneImage, outputSize: Size): void {
    const { uniforms } = this.quad.material;
    uniforms.colorMap.value = target.texture;
    uniforms.depthMap.value = target.depthTexture;
    uniforms.hasOcclusion.value = target.depthTexture !== null;
    uniforms.sceneProjection.value = camera.projectionMatrix;
    uniforms.pixelSize.value.set(1 / outputSize.width, 1 / outputSize.height);
    renderer.render(this.quad, this.camera);
  }

  dispose(): void {
    this.quad.geometry.dispose();
    this.quad.material.dispose();
  }
}
