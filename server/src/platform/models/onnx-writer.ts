import { create, toBinary, type MessageInitShape } from '@bufbuild/protobuf';
import { closeSync, fsyncSync, openSync, writeFileSync } from 'node:fs';
import { basename } from 'node:path';
import {
  AttributeProto_AttributeType as AttributeType,
  ModelProtoSchema,
  TensorProto_DataLocation as DataLocation,
  TensorProto_DataType as DataType,
  type NodeProtoSchema,
  type TensorProtoSchema,
} from 'onnx-buf';
import writeFileAtomic from 'write-file-atomic';

type Attributes = Record<string, number | number[] | { float: number }>;

const MICROSOFT = 'com.microsoft';
const MICROSOFT_OPERATORS = new Set(['DynamicQuantizeMatMul', 'FastGelu', 'MultiHeadAttention']);
const PAGE_BYTES = 65_536;

/** Describes a network node by node. Weights go straight to a file beside it, so a build needs little memory. */
export class OnnxWriter {
  private readonly nodes: MessageInitShape<typeof NodeProtoSchema>[] = [];
  private readonly constants: MessageInitShape<typeof TensorProtoSchema>[] = [];
  private readonly weightsFile: number;
  private weightsBytes = 0;

  constructor(private readonly path: string) {
    this.weightsFile = openSync(`${path}.weights`, 'w');
  }

  constant(values: Float32Array | Int8Array, shape = [values.length]): string {
    const bytes = new Uint8Array(values.buffer as ArrayBuffer, values.byteOffset, values.byteLength);
    const dataType = values instanceof Int8Array ? DataType.INT8 : DataType.FLOAT;
    const content = bytes.length < PAGE_BYTES ? { rawData: bytes } : this.storeOutside(bytes);
    return this.declare({ dataType, dims: shape.map(BigInt), ...content });
  }

  integers(...values: number[]): string {
    return this.declare({
      dataType: DataType.INT64,
      dims: [BigInt(values.length)],
      int64Data: values.map(BigInt),
    });
  }

  /** Adds a node and returns the name of its output. */
  node(operator: string, inputs: string[], attributes: Attributes = {}): string {
    return this.nodeWithOutputs(1, operator, inputs, attributes)[0] as string;
  }

  nodeWithOutputs(count: number, opType: string, input: string[], attributes: Attributes = {}): string[] {
    const output = Array.from({ length: count }, (_, index) => `${opType}_${this.nodes.length}_${index}`);
    const attribute = Object.entries(attributes).map(([name, value]) => {
      if (typeof value === 'number') return { name, type: AttributeType.INT, i: BigInt(value) };
      if (Array.isArray(value)) return { name, type: AttributeType.INTS, ints: value.map(BigInt) };
      return { name, type: AttributeType.FLOAT, f: value.float };
    });
    this.nodes.push({
      opType,
      domain: MICROSOFT_OPERATORS.has(opType) ? MICROSOFT : '',
      input,
      output,
      attribute,
    });
    return output;
  }

  /** The network takes `input` and gives `output`. Its file appears last, so it marks a finished build. */
  finish(inputShape: number[], result: string) {
    this.nodes.push({ opType: 'Identity', input: [result], output: ['output'] });
    const dim = inputShape.map((size) => ({ value: { case: 'dimValue' as const, value: BigInt(size) } }));
    const floats = (name: string, shape?: { dim: typeof dim }) => ({
      name,
      type: { value: { case: 'tensorType' as const, value: { elemType: DataType.FLOAT, shape } } },
    });
    const model = create(ModelProtoSchema, {
      irVersion: 9n,
      opsetImport: [
        { domain: '', version: 17n },
        { domain: MICROSOFT, version: 1n },
      ],
      graph: {
        name: basename(this.path),
        node: this.nodes,
        initializer: this.constants,
        input: [floats('input', { dim })],
        output: [floats('output')],
      },
    });
    fsyncSync(this.weightsFile);
    closeSync(this.weightsFile);
    writeFileAtomic.sync(this.path, Buffer.from(toBinary(ModelProtoSchema, model)));
  }

  private declare(tensor: Omit<MessageInitShape<typeof TensorProtoSchema>, '$typeName' | '$unknown'>) {
    const name = `constant_${this.constants.length}`;
    this.constants.push({ ...tensor, name });
    return name;
  }

  private storeOutside(bytes: Uint8Array) {
    const place = {
      location: `${basename(this.path)}.weights`,
      offset: this.weightsBytes,
      length: bytes.length,
    };
    // The runtime maps weights into memory, which wants whole pages.
    const padding = new Uint8Array((PAGE_BYTES - (bytes.length % PAGE_BYTES)) % PAGE_BYTES);
    writeFileSync(this.weightsFile, bytes);
    writeFileSync(this.weightsFile, padding);
    this.weightsBytes += bytes.length + padding.length;
    return {
      dataLocation: DataLocation.EXTERNAL,
      externalData: Object.entries(place).map(([key, value]) => ({ key, value: String(value) })),
    };
  }
}
