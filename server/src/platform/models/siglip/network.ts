import { OnnxWriter } from '../onnx-writer';
import { PATCH_PIXELS, TEXT_TOKENS, type Precision, type Release, type Tower } from './releases';
import { quantized, spread, SPREAD_BLOCK, transposed, type ReadWeight, type Weight } from './weights';

/** SigLIP 2's two towers as ONNX graphs, after `modeling_siglip.py` in huggingface/transformers. */
export class SiglipNetwork {
  private readonly graph: OnnxWriter;

  constructor(
    path: string,
    private readonly release: Release,
    private readonly precision: Precision,
    private readonly read: ReadWeight,
  ) {
    this.graph = new OnnxWriter(path);
  }

  write(tower: Tower) {
    const { pixels, width } = this.release;
    if (tower === 'picture') this.graph.finish([1, pixels, pixels, 3], this.pictureTower('input'));
    else this.graph.finish([1, TEXT_TOKENS, width], this.textTower('input'));
  }

  /** Takes rows of RGB pixels, from -1 to 1. */
  private pictureTower(pixels: string) {
    const { graph, release } = this;
    const across = release.pixels / PATCH_PIXELS;
    const grid = graph.node('Reshape', [
      pixels,
      graph.integers(across, PATCH_PIXELS, across, PATCH_PIXELS, 3),
    ]);
    const patches = graph.node('Reshape', [
      graph.node('Transpose', [grid], { perm: [0, 2, 4, 1, 3] }),
      graph.integers(1, across * across, -1),
    ]);
    const tokens = this.norm(
      this.encoder(this.linear(patches, 'embeddings.patch_embedding')),
      'post_layernorm',
    );
    const pooled = this.probe(tokens);
    const hidden = graph.node('FastGelu', [this.linear(this.norm(pooled, 'head.layernorm'), 'head.mlp.fc1')]);
    return graph.node('Add', [pooled, this.linear(hidden, 'head.mlp.fc2')]);
  }

  /** Takes the tokens' embeddings. Their table is most of the file, and a look-up needs no network. */
  private textTower(embeddings: string) {
    const tokens = this.norm(this.encoder(embeddings), 'final_layer_norm');
    const last = this.graph.node('Gather', [tokens, this.graph.integers(TEXT_TOKENS - 1)], { axis: 1 });
    return this.linear(last, 'head');
  }

  private encoder(embeddings: string) {
    let tokens = this.graph.node('Add', [embeddings, this.weight('embeddings.position_embedding.weight')]);
    for (let index = 0; index < this.release.layers; index++) {
      tokens = this.graph.node('Add', [tokens, this.attention(tokens, `encoder.layers.${index}`)]);
      tokens = this.graph.node('Add', [tokens, this.perceptron(tokens, `encoder.layers.${index}`)]);
    }
    return tokens;
  }

  private attention(tokens: string, layer: string) {
    const project = this.afterNorm(tokens, `${layer}.layer_norm1`);
    const projections = ['q', 'k', 'v'].map((part) => project(`${layer}.self_attn.${part}_proj`));
    const attended = this.graph.node('MultiHeadAttention', projections, { num_heads: this.release.heads });
    const name = `${layer}.self_attn.out_proj`;
    if (this.precision === 'full') return this.linear(attended, name);
    return this.quantizedProduct(attended, this.read(`${name}.weight`), this.weight(`${name}.bias`));
  }

  private perceptron(tokens: string, layer: string) {
    const { graph } = this;
    const hidden = graph.node('FastGelu', [
      this.afterNorm(tokens, `${layer}.layer_norm2`)(`${layer}.mlp.fc1`),
    ]);
    const name = `${layer}.mlp.fc2`;
    if (this.precision === 'full') return this.linear(hidden, name);

    // A few tokens hold huge values here, which would leave the rest no 8-bit steps. So each gets its own scale.
    const peaks = graph.node('Max', [
      graph.node('ReduceMax', [hidden], { axes: [2] }),
      graph.constant(Float32Array.of(1)),
    ]);
    const product = this.quantizedProduct(graph.node('Div', [hidden, peaks]), this.read(`${name}.weight`));
    return graph.node('Add', [graph.node('Mul', [product, peaks]), this.weight(`${name}.bias`)]);
  }

  /** Normalizes once, and returns a function that applies the named layer to the result. */
  private afterNorm(tokens: string, normName: string): (name: string) => string {
    const { graph } = this;
    const normed = this.norm(tokens, normName);
    if (this.precision === 'full') return (name) => this.linear(normed, name);

    // Here a few channels are huge. Turning inputs and weights alike spreads them out, and keeps the product.
    const identity = new Float32Array(SPREAD_BLOCK ** 2).map((_, index) =>
      Number(index % (SPREAD_BLOCK + 1) === 0),
    );
    const blocks = graph.node('Reshape', [normed, graph.integers(-1, SPREAD_BLOCK)]);
    const turned = graph.node('MatMul', [
      blocks,
      graph.constant(spread(identity), [SPREAD_BLOCK, SPREAD_BLOCK]),
    ]);
    const input = graph.node('Reshape', [turned, graph.integers(1, -1, this.release.width)]);
    return (name) => {
      const { shape, values } = this.read(`${name}.weight`);
      return this.quantizedProduct(input, { shape, values: spread(values) }, this.weight(`${name}.bias`));
    };
  }

  /** A learned query attends over the patches. */
  private probe(tokens: string) {
    const { width, heads } = this.release;
    const weights = this.read('head.attention.in_proj_weight').values;
    const biases = this.read('head.attention.in_proj_bias').values;
    const projections = [this.weight('head.probe'), tokens, tokens].map((input, part) =>
      this.affine(
        input,
        weights.subarray(part * width * width, (part + 1) * width * width),
        biases.subarray(part * width, (part + 1) * width),
      ),
    );
    const attended = this.graph.node('MultiHeadAttention', projections, { num_heads: heads });
    return this.linear(attended, 'head.attention.out_proj');
  }

  private quantizedProduct(input: string, { values, shape }: Weight, bias = '') {
    const [outputs = 0, inputs = 0] = shape;
    const { steps, scales } = quantized(values, outputs);
    const weights = [this.graph.constant(steps, [inputs, outputs]), this.graph.constant(scales)];
    return this.graph.node('DynamicQuantizeMatMul', [input, ...weights, '', bias]);
  }

  private linear(input: string, name: string) {
    return this.affine(input, this.read(`${name}.weight`).values, this.read(`${name}.bias`).values);
  }

  private affine(input: string, weights: Float32Array, bias: Float32Array) {
    const matrix = this.graph.constant(transposed(weights, bias.length), [
      weights.length / bias.length,
      bias.length,
    ]);
    return this.graph.node('Add', [this.graph.node('MatMul', [input, matrix]), this.graph.constant(bias)]);
  }

  private norm(input: string, name: string) {
    const inputs = [input, this.weight(`${name}.weight`), this.weight(`${name}.bias`)];
    return this.graph.node('LayerNormalization', inputs, { epsilon: { float: 1e-6 } });
  }

  private weight(name: string) {
    const { values, shape } = this.read(name);
    return this.graph.constant(values, shape);
  }
}
