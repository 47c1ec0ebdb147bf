// Import this first. Where K_SERVICE is set, as the emulator does, Google's
// libraries believe they are in the cloud and ask its metadata address for credentials.
process.env.METADATA_SERVER_DETECTION = 'none';
delete process.env.K_SERVICE;
