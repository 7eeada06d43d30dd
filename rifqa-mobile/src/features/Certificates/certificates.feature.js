export const certificatesFeature = {
  screens: [
    {
      name: 'Certificates',
      path: 'certificates',
      titleKey: 'certificates.title',
      icon: 'ribbon',
      permission: 'issueCertificates',
      needsSeason: true,
      getComponent: () => require('./screens/CertificatesScreen').CertificatesScreen,
    },
    {
      name: 'CertificateForm',
      path: 'certificates/edit/:batchId?',
      titleKey: 'certificates.title',
      permission: 'issueCertificates',
      needsActiveSeason: true,
      getComponent: () => require('./screens/CertificateFormScreen').CertificateFormScreen,
    },
    {
      name: 'CertificateBatch',
      path: 'certificates/batches/:batchId',
      titleKey: 'certificates.title',
      permission: 'issueCertificates',
      needsSeason: true,
      getComponent: () => require('./screens/CertificateBatchScreen').CertificateBatchScreen,
    },
  ],
};
