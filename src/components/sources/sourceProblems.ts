import { NO_INTERFACE_MESSAGE } from '@/models/connection/interfaceLabels';
import {
  MAX_JSON_DEPTH,
  MAX_MESSAGE_BYTE_LENGTH,
  MAX_MQTT_BACKLOG_BYTE_LENGTH,
  MAX_PENDING_CHUNKED_MESSAGE_COUNT,
} from '@/pubsub/limits';
import type { SourceFailureReason, SourceStatistics } from '@/stores/pubSubStore';

const BYTES_PER_MEGABYTE = 1024 * 1024;

interface ProblemDescription {
  title: string;
  message: string;
}

const NO_ANSWER: ProblemDescription = {
  title: 'No answer from the broker',
  message:
    'Check its address and the cable. On an iPhone, PanelProbe also needs Local Network access in the system settings.',
};

const UNTRUSTED_BROKER: ProblemDescription = {
  title: 'The broker is not trusted',
  message: 'Nothing was sent to it. Connect again to review its certificate.',
};

export const FAILURE_DESCRIPTIONS: Record<SourceFailureReason, ProblemDescription> = {
  noNetwork: {
    title: NO_INTERFACE_MESSAGE,
    message: 'The source resumes by itself when the network is back.',
  },
  interfaceMissing: {
    title: 'The network of this source is down',
    message:
      'Plug the adapter back in or rejoin the Wi-Fi. Without DHCP, the phone needs a static IPv4 address there.',
  },
  addressInvalid: {
    title: 'The broker address is not valid',
    message: 'Edit the source and correct it.',
  },
  portUnavailable: {
    title: 'The port is in use',
    message: 'Another source or app receives on this port. Stop it, or use another port.',
  },
  joinFailed: {
    title: 'The multicast group cannot be joined',
    message:
      'Check the chosen network. On an iPhone, PanelProbe needs Local Network access in the system settings.',
  },
  hostNotFound: {
    title: 'Host name not found',
    message: 'Panel networks rarely have DNS, so enter the IP address of the broker.',
  },
  refused: {
    title: 'The broker refused the connection',
    message: 'Check the port, and that the broker runs and accepts other hosts than its own.',
  },
  timeout: NO_ANSWER,
  unreachable: NO_ANSWER,
  aborted: NO_ANSWER,
  reset: {
    title: 'The broker closed the connection',
    message: 'It may be restarting. If this repeats, check that the TLS setting matches its port.',
  },
  protocolViolation: {
    title: 'The broker did not accept the app',
    message: 'Check that the port belongs to a broker that allows MQTT 3.1.1.',
  },
  tlsVerificationFailed: {
    title: 'The certificate cannot be verified',
    message:
      'It is expired, made out to another host or not from a public authority. For a private broker, edit the source and choose "Trust on first use".',
  },
  brokerUntrusted: UNTRUSTED_BROKER,
  certificateChanged: UNTRUSTED_BROKER,
  loginRejected: {
    title: 'The broker rejected the login',
    message:
      'Check the username and password. The app does not retry, so the account is not locked.',
  },
  passwordMissing: {
    title: 'Password needed',
    message: 'This phone has no password for the broker. Connect again to enter it.',
  },
  passwordUnencrypted: {
    title: 'The password was not sent',
    message:
      'Without TLS, anyone on the network can read it. Turn on TLS, or connect again and allow it.',
  },
  subscriptionRejected: {
    title: 'The broker refused the topic',
    message: 'This user may not read it. Check the topic and the access rules of the broker.',
  },
  keysMissing: {
    title: 'The security keys are missing',
    message: 'They are no longer on this phone. Edit the source and enter them again.',
  },
  backlogExceeded: {
    title: 'The broker sends too much data',
    message: `More than ${MAX_MQTT_BACKLOG_BYTE_LENGTH / BYTES_PER_MEGABYTE} MB were waiting to be read. Use a narrower topic.`,
  },
  unknown: {
    title: 'The source cannot be opened',
    message: 'Check its address, port and other settings, and the network.',
  },
};

export const UNREADABLE_MESSAGES: Record<
  NonNullable<SourceStatistics['lastUnreadableReason']>,
  string
> = {
  malformed: 'The last one was cut short, or does not match the standard or the RawData layout.',
  notUadp: 'The last one was not UADP. If the publisher sends JSON, change the encoding.',
  notJson: 'The last one was not a JSON object. If the publisher sends UADP, change the encoding.',
  tooLarge: `The last one was larger than the limit of ${MAX_MESSAGE_BYTE_LENGTH / BYTES_PER_MEGABYTE} MB.`,
  tooDeep: `The last one was nested deeper than the limit of ${MAX_JSON_DEPTH} levels.`,
  tooManyPendingChunks: `Parts of large messages are getting lost. The app waits for at most ${MAX_PENDING_CHUNKED_MESSAGE_COUNT} incomplete messages.`,
  keysMissing: 'The publisher signs or encrypts its messages. Enter its security keys.',
  unsigned: 'The last one was not signed. With security keys, only signed messages are accepted.',
  signatureInvalid: 'The signature does not match. The publisher may have changed its keys.',
  rawDataUnsupported:
    'The publisher sends a structure or a field of varying shape as RawData. Set its field encoding to Variant.',
};
