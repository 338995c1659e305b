import { SCAN_RESULT_TITLES } from '@tallybay/domain';
import labelReads from '../fixtures/label-reads.json';
import { scanByKeyboard } from '../support/appSteps';
import { buildLabelReadMasters } from '../support/scanMasters';
import {
  getBanner,
  getBannerTitle,
  getTotalCases,
  launchScanScreen,
  listScans,
} from '../support/scanSteps';

test.each(labelReads.inspections)(
  'gives every sample read of $customer its expected result',
  async ({ customer, reads, expectedTotalCases }) => {
    const app = await launchScanScreen({
      masters: buildLabelReadMasters(),
      customerName: customer,
    });

    for (const { text, expectedResult, expectedStoreCode } of reads) {
      await scanByKeyboard(text);
      expect(getBannerTitle()).toHaveTextContent(
        SCAN_RESULT_TITLES[expectedResult],
      );
      expect(getBanner()).toHaveTextContent(
        expectedStoreCode ? `Branch ${expectedStoreCode}` : 'Not counted',
        { exact: false },
      );
    }

    expect(listScans(app).map(scan => scan.result)).toEqual(
      reads.map(read => read.expectedResult),
    );
    expect(getTotalCases()).toHaveTextContent(String(expectedTotalCases));
  },
);
