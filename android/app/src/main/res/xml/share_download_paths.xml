<?xml version="1.0" encoding="utf-8"?>
<!-- Overrides the resource of react-native-share's FileProvider, which exposes the whole cache. -->
<paths>
    <cache-path name="exports" path="exports/" />
</paths>
